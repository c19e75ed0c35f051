import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LinkedText } from "@/components/ui/LinkedText";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { FeedbackEntry } from "@/services/generated/api.schemas";
import { radii, spacing, type Tone, useColors } from "@/theme";
import { formatDay } from "@/utils/dates";

import { FeedbackHeader } from "./FeedbackHeader";

interface FeedbackCardProps {
  feedback: FeedbackEntry;
  isNew?: boolean;
  footer?: ReactNode;
}

export function FeedbackCard({ feedback, isNew, footer }: FeedbackCardProps) {
  const { comment, strengths, improvements } = feedback;
  return (
    <Card>
      <FeedbackHeader
        feedback={feedback}
        caption={formatDay(feedback.class_date)}
        badge={
          isNew && <Pill label={t({ message: "New", context: "unread feedback" })} tone="info" />
        }
      />
      <LinkedText>{comment}</LinkedText>
      {Boolean(strengths || improvements) && (
        <Row wraps style={styles.notes}>
          <FeedbackNote icon="thumb-up" tone="success" label={t`Strengths`} text={strengths} />
          <FeedbackNote
            icon="trending-up"
            tone="warning"
            label={t`To improve`}
            text={improvements}
          />
        </Row>
      )}
      {footer}
    </Card>
  );
}

interface FeedbackNoteProps {
  icon: IconName;
  tone: Tone;
  label: string;
  text: string;
}

function FeedbackNote({ icon, tone, label, text }: FeedbackNoteProps) {
  const colors = useColors();
  if (text === "") {
    return null;
  }
  return (
    <View style={[styles.note, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Row style={styles.noteLabel}>
        <Icon name={icon} color={tone} size={14} />
        <Text variant="captionBold" color={tone}>
          {label}
        </Text>
      </Row>
      <LinkedText variant="caption">{text}</LinkedText>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { alignItems: "stretch" },
  // Two short notes share a row, and a long one wraps to a row of its own.
  note: {
    flexGrow: 1,
    minWidth: "45%",
    maxWidth: "100%",
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  noteLabel: { gap: spacing.xs },
});
