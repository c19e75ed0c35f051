import { t } from "@lingui/core/macro";

import { AddToCalendarButton } from "@/components/meetings/AddToCalendarButton";
import { MeetingSummary } from "@/components/meetings/MeetingSummary";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { CallAcademyButton } from "@/components/ui/CallAcademyButton";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAcademy } from "@/hooks/account";
import { useCancelOwnMeeting } from "@/queries/meetings";
import type { Meeting } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatDayAndTime } from "@/utils/dates";

export function MeetingCard({ meeting }: { meeting: Meeting }) {
  const isUpcoming = meeting.status !== "cancelled" && !meeting.has_started;
  return (
    <Card>
      <MeetingSummary
        title={t`Meeting with ${{ teacherName: meeting.teacher_name }}`}
        meeting={meeting}
      />
      {isUpcoming && (
        <ButtonRow>
          <AddToCalendarButton meeting={meeting} />
          {meeting.parent_can_cancel ? <CancelButton meeting={meeting} /> : <CallAcademyButton />}
        </ButtonRow>
      )}
      {isUpcoming && !meeting.parent_can_cancel && <LateCancellationNote />}
    </Card>
  );
}

function CancelButton({ meeting }: { meeting: Meeting }) {
  const cancelMeeting = useCancelOwnMeeting();

  function confirmCancellation() {
    const teacherName = meeting.teacher_name;
    const start = formatDayAndTime(meeting.starts_at);
    requestConfirmation({
      title: t`Cancel this meeting?`,
      message: t`We’ll tell ${teacherName} that you can’t come on ${start}.`,
      confirmLabel: t`Cancel meeting`,
      cancelLabel: t`Keep meeting`,
      isDestructive: true,
      onConfirm: () => cancelMeeting.mutate(meeting.id),
    });
  }

  return (
    <Button
      label={t`Cancel`}
      variant="secondary"
      isCompact
      requiresConnection
      isLoading={cancelMeeting.isPending}
      onPress={confirmCancellation}
    />
  );
}

function LateCancellationNote() {
  const phoneNumber = useAcademy().phone_number;
  return (
    <Text variant="caption" color="textSecondary" selectable>
      {phoneNumber
        ? t`This meeting is less than 24 hours away. To cancel, call the academy on ${phoneNumber}.`
        : t`This meeting is less than 24 hours away. To cancel, contact the academy.`}
    </Text>
  );
}
