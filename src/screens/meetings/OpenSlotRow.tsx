import { t } from "@lingui/core/macro";

import { DateBadge } from "@/components/ui/DateBadge";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useIsAdmin } from "@/hooks/account";
import { useRemoveMeetingSlot } from "@/queries/meetings";
import type { Meeting } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatDayAndTime, formatWeekdayAndTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

export function OpenSlotRow({ slot }: { slot: Meeting }) {
  const isAdmin = useIsAdmin();
  const removeSlot = useRemoveMeetingSlot();
  const start = formatDayAndTime(slot.starts_at);

  function confirmRemoval() {
    requestConfirmation({
      title: t`Remove this slot?`,
      message: t`Parents will no longer be able to book ${start} with ${{ teacherName: slot.teacher_name }}.`,
      confirmLabel: t`Remove slot`,
      isDestructive: true,
      onConfirm: () => removeSlot.mutate(slot.id),
    });
  }

  return (
    <ListRow
      leading={<DateBadge date={slot.starts_at} overline="month" />}
      title={formatWeekdayAndTime(slot.starts_at)}
      description={joinDetails(
        t`${{ minutes: slot.duration_min }} min`,
        isAdmin && slot.teacher_name,
      )}
      trailing={
        <IconButton
          icon="trash-can-outline"
          aria-label={t`Remove ${start}`}
          variant="trailing"
          requiresConnection
          disabled={removeSlot.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
