import { StyleSheet } from "react-native";

import { ReplyButton } from "@/components/conversations/ReplyButton";
import { Row } from "@/components/ui/Row";
import type { FeedbackMessage } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

import { ThanksButton } from "./ThanksButton";

interface FeedbackButtonsProps {
  studentId: string;
  feedback: FeedbackMessage;
}

export function FeedbackButtons({ studentId, feedback }: FeedbackButtonsProps) {
  return (
    <Row isSpread wraps style={styles.row}>
      <ThanksButton feedback={feedback} />
      <ReplyButton
        studentId={studentId}
        quote={{ kind: "feedback", id: feedback.id, text: feedback.comment }}
        variant="text"
        isCompact
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.sm },
});
