import { StyleSheet } from "react-native";

import { AddToCalendarButton } from "./AddToCalendarButton";
import { MeetingSummary } from "./MeetingSummary";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { ShiftGuard } from "@/components/ui/ShiftGuard";
import { Text } from "@/components/ui/Text";
import { useIsAdmin } from "@/hooks/account";
import { useCancelMeeting, useConfirmMeeting } from "@/queries/meetings";
import type { Meeting } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { joinDetails } from "@/utils/text";

export function StaffMeetingCard({ meeting }: { meeting: Meeting }) {
  const isAdmin = useIsAdmin();
  const isUpcoming = meeting.status !== "cancelled" && !meeting.has_started;
  return (
    <Card>
      <MeetingSummary title={meeting.student_name ?? ""} meeting={meeting} />
      <Text variant="caption" color="textSecondary">
        {joinDetails(
          `Requested by ${meeting.parent_name || "a parent"}`,
          isAdmin && `with ${meeting.teacher_name}`,
        )}
      </Text>
      {isUpcoming && (
        <ShiftGuard>
          <Row key={meeting.status} wraps>
            {meeting.status === "requested" ? (
              <ConfirmButton meeting={meeting} />
            ) : (
              <AddToCalendarButton meeting={meeting} />
            )}
            <CancelButton meeting={meeting} />
          </Row>
        </ShiftGuard>
      )}
    </Card>
  );
}

function ConfirmButton({ meeting }: { meeting: Meeting }) {
  const confirmMeeting = useConfirmMeeting();
  return (
    <Button
      label="Confirm"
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
    requestConfirmation({
      title: isRequest ? "Decline this request?" : "Cancel this meeting?",
      message: `We’ll tell ${meeting.student_name}’s parent. The time stays closed unless you offer it again.`,
      confirmLabel: isRequest ? "Decline request" : "Cancel meeting",
      cancelLabel: "Keep it",
      isDestructive: true,
      onConfirm: () => cancelMeeting.mutate(meeting),
    });
  }

  return (
    <Button
      label={isRequest ? "Decline" : "Cancel"}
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
