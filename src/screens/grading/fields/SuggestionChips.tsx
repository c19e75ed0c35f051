import { t } from "@lingui/core/macro";
import { ScrollView, StyleSheet } from "react-native";

import { Pill } from "@/components/ui/Pill";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/theme";

interface SuggestionChipsProps {
  suggestions: string[];
  onSelect: (suggestion: string) => void;
}

/** One horizontally scrolling line that extends to the edges of its card. */
export function SuggestionChips({ suggestions, onSelect }: SuggestionChipsProps) {
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((suggestion) => (
        <Touchable
          key={suggestion}
          aria-label={t`Add ${suggestion}`}
          style={styles.chip}
          onPress={() => onSelect(suggestion)}
        >
          <Pill icon="plus" label={suggestion} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: { justifyContent: "center" },
});
