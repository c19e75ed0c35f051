import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Chip, type Option } from "./Chip";

interface FilterChipsProps<Value> {
  "aria-label": string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A horizontally scrolling single choice that extends to the edges of the screen. */
export function FilterChips<Value>({
  "aria-label": label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
