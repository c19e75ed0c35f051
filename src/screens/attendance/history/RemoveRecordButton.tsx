import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { useDeleteAttendance } from "@/queries/attendance";
import type { AttendanceHistoryEntry } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { joinDetails } from "@/utils/text";

import { formatStatusAndTimes, getDayValues } from "./attendanceSchema";

interface RemoveRecordButtonProps {
  studentId: string;
  entry: AttendanceHistoryEntry;
  onConfirm: () => void;
  onRemoved: () => void;
}

export function RemoveRecordButton({
  studentId,
  entry,
  onConfirm,
  onRemoved,
}: RemoveRecordButtonProps) {
  const deleteAttendance = useDeleteAttendance(studentId, (changedEntry) => {
    if (changedEntry === null) {
      onRemoved();
    } else {
      confirmRemoval(changedEntry, t`A colleague changed this record`, formatChange(changedEntry));
    }
  });

  function confirmRemoval(shownEntry: AttendanceHistoryEntry, title: string, message: string) {
    requestConfirmation({
      title,
      message,
      confirmLabel: t`Remove`,
      isDestructive: true,
      onConfirm() {
        onConfirm();
        deleteAttendance.mutate(shownEntry);
      },
    });
  }

  return (
    <Button
      label={t`Remove record`}
      variant="danger"
      requiresConnection
      isLoading={deleteAttendance.isPending}
      onPress={() =>
        confirmRemoval(
          entry,
          t`Remove this record?`,
          t`The day no longer counts in the rate. Guardians who got an alert get a correction.`,
        )
      }
    />
  );
}

function formatChange({ day }: AttendanceHistoryEntry): string {
  const summary = joinDetails(formatStatusAndTimes(getDayValues(day)), day.note && `“${day.note}”`);
  return t`It now reads: ${summary}. Remove it anyway?`;
}
