import { DateBadge } from "@/components/ui/DateBadge";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { useIsAdmin } from "@/hooks/account";
import { useRemoveMeetingSlot } from "@/queries/meetings";
import type { Meeting } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatDayAndTime, parseAcademyTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

export function OpenSlotRow({ slot }: { slot: Meeting }) {
  const isAdmin = useIsAdmin();
  const removeSlot = useRemoveMeetingSlot();
  const startText = formatDayAndTime(slot.starts_at);

  function confirmRemoval() {
    requestConfirmation({
      title: "Remove this slot?",
      message: `Parents will no longer be able to book ${startText}.`,
      confirmLabel: "Remove slot",
      isDestructive: true,
      onConfirm: () => removeSlot.mutate(slot.id),
    });
  }

  return (
    <ListRow
      leading={<DateBadge date={slot.starts_at} overline="month" />}
      title={parseAcademyTime(slot.starts_at).format("dddd HH:mm")}
      description={joinDetails(`${slot.duration_min} min`, isAdmin && slot.teacher_name)}
      trailing={
        <IconButton
          icon="trash-can-outline"
          aria-label={`Remove ${startText}`}
          variant="trailing"
          requiresConnection
          disabled={removeSlot.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
