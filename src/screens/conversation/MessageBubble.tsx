import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { LinkedText } from "@/components/ui/LinkedText";
import { Text } from "@/components/ui/Text";
import type { Quote } from "@/state/messageDraftStore";
import { radii, spacing, useColors } from "@/theme";

import { QuoteText } from "./QuoteText";

const TAIL_RADIUS = 6;

interface SideProps {
  /** True for a message of the reader's side. For staff, that includes their colleagues'. */
  isOutgoing: boolean;
}

/** Aligns a bubble and the lines below it to their side. */
export function MessageRow({ isOutgoing, children }: SideProps & { children: ReactNode }) {
  return (
    <View style={[styles.row, isOutgoing ? styles.outgoingRow : styles.incomingRow]}>
      {children}
    </View>
  );
}

interface MessageBubbleProps extends SideProps {
  text: string;
  quote: Quote | null;
  isSelectable: boolean;
}

export function MessageBubble({ isOutgoing, text, quote, isSelectable }: MessageBubbleProps) {
  const colors = useColors();
  const sideStyle = isOutgoing
    ? [styles.outgoingTail, { backgroundColor: colors.bubble, borderColor: colors.bubble }]
    : [styles.incomingTail, { backgroundColor: colors.surface, borderColor: colors.border }];
  return (
    <View style={[styles.bubble, sideStyle]}>
      {quote && (
        <QuoteText quote={quote} color={isOutgoing ? "onHeroSecondary" : "textSecondary"} />
      )}
      <LinkedText
        color={isOutgoing ? "onHero" : "text"}
        linkColor={isOutgoing ? "onHeroAccent" : "info"}
        selectable={isSelectable}
      >
        {text}
      </LinkedText>
    </View>
  );
}

export function RemovedMessageBubble() {
  const colors = useColors();
  return (
    <View style={[styles.bubble, styles.removed, { borderColor: colors.controlBorder }]}>
      <Text color="textSecondary">{t`Message removed`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: spacing.md },
  outgoingRow: { alignItems: "flex-end", paddingLeft: "18%" },
  incomingRow: { alignItems: "flex-start", paddingRight: "18%" },
  bubble: {
    maxWidth: "100%",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  outgoingTail: { borderBottomRightRadius: TAIL_RADIUS },
  incomingTail: { borderBottomLeftRadius: TAIL_RADIUS },
  removed: { borderStyle: "dashed" },
});
