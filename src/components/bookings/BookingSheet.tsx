import { msg, plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { FilterChips } from "@/components/ui/FilterChips";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useBookingPreview, useBookLesson } from "@/queries/bookings";
import type {
  BookableLesson,
  BookingKind,
  TimetableChange,
} from "@/services/generated/api.schemas";
import { getErrorMessage } from "@/utils/errorMessages";
import { formatDay } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { BookableLessonPicker } from "./BookableLessonPicker";
import type { BookingRequest } from "./bookingRequests";

const TEXTS = {
  moved: { title: msg`Move a lesson`, note: msg`The original day won’t count as an absence.` },
  makeup: { title: msg`Book a make-up`, note: msg`The make-up counts in the attendance rate.` },
  extra: {
    title: msg`Book an extra lesson`,
    note: msg`The extra lesson counts in the attendance rate.`,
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
  const originalText = original && describeOriginalDay(kind, formatDay(original.date));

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
    <Sheet
      overline={joinDetails(student.name, originalText)}
      title={t(texts.title)}
      onClose={onClose}
    >
      {originals.length > 1 && (
        <FilterChips
          aria-label={t`Lesson to replace`}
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
        {t(texts.note)}
        {"\n"}
        {describeRecipients(change)}
      </Text>
      <Button
        label={lesson ? formatSubmitLabel(kind, formatDay(lesson.starts_at)) : t`Choose a lesson`}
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

function describeOriginalDay(kind: BookingKind, originalDay: string): string {
  return kind === "moved" ? t`Instead of ${originalDay}` : t`For ${originalDay}`;
}

function formatSubmitLabel(kind: BookingKind, lessonDay: string): string {
  return kind === "moved" ? t`Move to ${lessonDay}` : t`Book ${lessonDay}`;
}

function describeRecipients(change: TimetableChange | undefined): string {
  if (change === undefined) {
    return t`Guardians in the app will be notified.`;
  }
  const guardianCount = change.notified_guardian_count;
  if (guardianCount === 0) {
    return t`No guardian will be notified.`;
  }
  return plural(guardianCount, {
    one: "# guardian will be notified.",
    other: "# guardians will be notified.",
  });
}
