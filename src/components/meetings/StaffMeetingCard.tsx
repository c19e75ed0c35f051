import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { AddToCalendarButton } from "./AddToCalendarButton";
import { MeetingSummary } from "./MeetingSummary";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Card } from "@/components/ui/Card";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import { Text } from "@/components/ui/Text";
import { useIsAdmin } from "@/hooks/account";
import { useCancelMeeting, useConfirmMeeting } from "@/queries/meetings";
import type { Meeting } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { joinDetails } from "@/utils/text";

export function StaffMeetingCard({ meeting }: { meeting: Meeting }) {
  const isAdmin = useIsAdmin();
  const { parent_name: parentName, teacher_name: teacherName } = meeting;
  const isUpcoming = meeting.status !== "cancelled" && !meeting.has_started;
  return (
    <Card>
      <MeetingSummary title={meeting.student_name ?? ""} meeting={meeting} />
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          parentName ? t`Requested by ${parentName}` : t`Requested by a parent`,
          isAdmin && t`with ${teacherName}`,
        )}
      </Text>
      {isUpcoming && (
        <ShiftGuard>
          <ButtonRow key={meeting.status}>
            {meeting.status === "requested" ? (
              <ConfirmButton meeting={meeting} />
            ) : (
              <AddToCalendarButton meeting={meeting} />
            )}
            <CancelButton meeting={meeting} />
          </ButtonRow>
        </ShiftGuard>
      )}
    </Card>
  );
}

function ConfirmButton({ meeting }: { meeting: Meeting }) {
  const confirmMeeting = useConfirmMeeting();
  return (
    <Button
      label={t`Confirm`}
      icon="check"
      isCompact
      requiresConnection
      isLoading={confirmMeeting.isPending}
      style={styles.confirmButton}
      onPress={() => confirmMeeting.mutate(meeting)}
    />
  );
}

function CancelButton({ meeting }: { meeting: Meeting }) {
  const cancelMeeting = useCancelMeeting();
  const isRequest = meeting.status === "requested";

  function confirmCancellation() {
    const studentName = meeting.student_name ?? "";
    requestConfirmation({
      title: isRequest ? t`Decline this request?` : t`Cancel this meeting?`,
      message: t`We’ll tell ${studentName}’s parent. The time stays closed unless you offer it again.`,
      confirmLabel: isRequest ? t`Decline request` : t`Cancel meeting`,
      cancelLabel: t`Keep it`,
      isDestructive: true,
      onConfirm: () => cancelMeeting.mutate(meeting),
    });
  }

  return (
    <Button
      label={isRequest ? t`Decline` : t`Cancel`}
      variant="secondary"
      isCompact
      requiresConnection
      isLoading={cancelMeeting.isPending}
      onPress={confirmCancellation}
    />
  );
}

const styles = StyleSheet.create({
  confirmButton: { flexGrow: 1 },
});
