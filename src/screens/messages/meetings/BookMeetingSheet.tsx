import { plural, t } from "@lingui/core/macro";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { useAdapters } from "@/adapters/AdaptersContext";
import { FormBanner } from "@/components/forms/FormBanner";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { EmptyState } from "@/components/states/EmptyState";
import { QueryPlaceholder } from "@/components/states/QueryPlaceholder";
import { CardSkeleton, SkeletonBlock } from "@/components/states/Skeleton";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { CallAcademyButton } from "@/components/ui/CallAcademyButton";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useApiForm } from "@/hooks/forms";
import type { ScreenQuery } from "@/hooks/screenQuery";
import { requestMeeting, useOpenSlotsQuery } from "@/queries/meetings";
import type { MeetingSlot } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { sizes } from "@/theme";
import { formatDayAndTime } from "@/utils/dates";
import { createTextSchema, MAX_NOTE_LENGTH } from "@/utils/schemas";
import { joinDetails } from "@/utils/text";

import { SlotPicker } from "./SlotPicker";

interface BookMeetingSheetProps {
  studentId: string;
  initialNote: string;
  onClose: (unsentNote: string) => void;
}

export function BookMeetingSheet({ studentId, initialNote, onClose }: BookMeetingSheetProps) {
  const { SheetTextInput } = useAdapters();
  const query = useOpenSlotsQuery(studentId);
  const slots = query.data ?? [];
  const form = useApiForm({
    schema: createBookingSchema(slots),
    defaultValues: { slot_id: "", note: initialNote },
    async onSubmit({ slot_id, note }) {
      await requestMeeting(slot_id, { student_id: studentId, note });
      showSnackbar(t`Request sent. We’ll tell you when the teacher answers.`);
      onClose("");
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: "slot_id" });
  const selectedSlot = slots.find((slot) => slot.id === field.value);
  const start = selectedSlot && formatDayAndTime(selectedSlot.starts_at);

  return (
    <Sheet
      overline={describeSlots(selectedSlot ? [selectedSlot] : slots)}
      title={t`Book a meeting`}
      onClose={() => onClose(form.getValues("note"))}
    >
      {slots.length === 0 ? (
        <>
          <FormBanner form={form} />
          <NoSlotsState query={query} />
        </>
      ) : (
        <>
          <SlotPicker
            slots={slots}
            selectedSlotId={field.value}
            errorMessage={fieldState.error?.message}
            onChange={(slotId) => form.setValue("slot_id", slotId)}
          />
          <TextField
            control={form.control}
            name="note"
            label={t`Note for the teacher`}
            placeholder={t`What would you like to discuss?`}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            inputStyle={styles.note}
            inputComponent={SheetTextInput}
          />
          <FormBanner form={form} />
          <SubmitButton form={form} label={start ? t`Request ${start}` : t`Request meeting`} />
          <Text variant="caption" color="textSecondary" isCentered>
            {selectedSlot?.parent_can_cancel === false
              ? t`This is less than 24 hours away, so you can’t cancel it in the app.`
              : t`You can cancel up to 24 hours before.`}
          </Text>
          <TimezoneNote />
        </>
      )}
    </Sheet>
  );
}

/** The selected slot leaves `openSlots` if another parent books it while the sheet is open. */
function createBookingSchema(openSlots: MeetingSlot[]) {
  return z.object({
    slot_id: z.string().refine((id) => openSlots.some((slot) => slot.id === id), t`Choose a time.`),
    note: createTextSchema(MAX_NOTE_LENGTH),
  });
}

function NoSlotsState({ query }: { query: ScreenQuery<MeetingSlot[]> }) {
  if (query.data !== undefined) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t`No open times right now`}
        message={t`Times appear here when your child’s teacher offers them.`}
        action={<CallAcademyButton />}
      />
    );
  }
  const skeleton = (
    <>
      <CardSkeleton height={310} />
      <SkeletonBlock height={44} width="70%" />
      <SkeletonBlock height={54} />
    </>
  );
  return (
    <QueryPlaceholder
      query={query}
      errorTitle={t`We couldn’t load the open times`}
      skeleton={skeleton}
    />
  );
}

/** Returns the teacher and the duration, each only if all of `slots` share it. */
function describeSlots([first, ...others]: MeetingSlot[]): string | undefined {
  if (first === undefined) {
    return undefined;
  }
  const hasOneTeacher = others.every((slot) => slot.teacher_id === first.teacher_id);
  const hasOneDuration = others.every((slot) => slot.duration_min === first.duration_min);
  return joinDetails(
    hasOneTeacher && first.teacher_name,
    hasOneDuration &&
      plural({ minutes: first.duration_min }, { one: "# minute", other: "# minutes" }),
  );
}

const styles = StyleSheet.create({
  note: { minHeight: sizes.input },
});
