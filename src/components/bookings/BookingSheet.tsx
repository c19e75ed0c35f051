import { useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FilterChips } from "@/components/ui/FilterChips";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useBookingPreview, useBookLesson } from "@/queries/bookings";
import type { BookableLesson, TimetableChange } from "@/services/generated/api.schemas";
import { getErrorMessage } from "@/utils/apiError";
import { formatDay } from "@/utils/dates";
import { formatCount, joinDetails } from "@/utils/text";

import { BookableLessonPicker } from "./BookableLessonPicker";
import type { BookingRequest } from "./bookingRequests";

const TEXTS = {
  moved: {
    title: "Move a lesson",
    originalPrefix: "Instead of",
    buttonPrefix: "Move to",
    note: "The original day won’t count as an absence.",
  },
  makeup: {
    title: "Book a make-up",
    originalPrefix: "For",
    buttonPrefix: "Book",
    note: "The make-up counts in the attendance rate.",
  },
  extra: {
    title: "Book an extra lesson",
    originalPrefix: "",
    buttonPrefix: "Book",
    note: "The extra lesson counts in the attendance rate.",
  },
};

interface BookingSheetProps {
  request: BookingRequest;
  onClose: () => void;
}

export function BookingSheet({ request, onClose }: BookingSheetProps) {
  const { kind, student, originals } = request;
  const texts = TEXTS[kind];
  const [original, setOriginal] = useState(originals[0]);
  const [lesson, setLesson] = useState<BookableLesson>();
  const preview = useBookingPreview(student.id);
  const change = preview.data?.timetable_change;
  const bookLesson = useBookLesson(student.id, onClose);
  const originalText = original && `${texts.originalPrefix} ${formatDay(original.date)}`;

  function updateSelection(nextLesson: typeof lesson, nextOriginal: typeof original) {
    setLesson(nextLesson);
    setOriginal(nextOriginal);
    if (nextLesson) {
      preview.mutate({
        kind,
        lesson_id: nextLesson.id,
        original_lesson_id: nextOriginal?.lesson_id,
      });
    }
  }

  return (
    <Sheet overline={joinDetails(student.name, originalText)} title={texts.title} onClose={onClose}>
      {originals.length > 1 && (
        <FilterChips
          aria-label="Lesson to replace"
          options={originals.map((value) => ({
            value,
            label: joinDetails(formatDay(value.date), value.class_name),
          }))}
          value={original}
          onChange={(value) => updateSelection(lesson, value)}
        />
      )}
      <BookableLessonPicker
        studentId={student.id}
        originalDate={original?.date}
        selectedId={lesson?.id}
        onChange={(value) => updateSelection(value, original)}
      />
      {change && <OverlapBanners change={change} />}
      {preview.error && (
        <Banner tone="error" icon="alert-circle-outline" message={getErrorMessage(preview.error)} />
      )}
      <Text variant="caption" color="textSecondary">
        {texts.note}
        {"\n"}
        {describeRecipients(change)}
      </Text>
      <Button
        label={lesson ? `${texts.buttonPrefix} ${formatDay(lesson.starts_at)}` : "Choose a lesson"}
        requiresConnection
        // The preview shows an overlap before the lesson can be booked.
        disabled={change === undefined}
        isLoading={bookLesson.isPending}
        onPress={() => preview.variables && bookLesson.mutate(preview.variables)}
      />
    </Sheet>
  );
}

function OverlapBanners({ change }: { change: TimetableChange }) {
  return change.effects
    .filter(({ kind }) => kind === "overlap" || kind === "meeting_overlap")
    .map(({ title }) => <Banner key={title} tone="warning" icon="alert-outline" message={title} />);
}

function describeRecipients(change: TimetableChange | undefined): string {
  if (change === undefined) {
    return "Guardians in the app will be notified.";
  }
  const guardianCount = change.notified_guardian_count;
  const subject = guardianCount === 0 ? "No guardian" : formatCount(guardianCount, "guardian");
  return `${subject} will be notified.`;
}
