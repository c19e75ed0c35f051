import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { Quote } from "@/state/messageDraftStore";
import { type ColorName, spacing, useColors } from "@/theme";

export function QuoteText({ quote, color }: { quote: Quote; color: ColorName }) {
  const colors = useColors();
  return (
    <View style={[styles.quote, { borderColor: colors.action }]}>
      <Text variant="caption" color={color} numberOfLines={2}>
        {quote.kind === "project" ? t`Project: ${{ title: quote.text }}` : quote.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { flexShrink: 1, paddingLeft: spacing.sm, borderLeftWidth: 3 },
});
