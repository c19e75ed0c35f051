import { useState, useRef, useEffect } from "react";
import { useWindowDimensions, type LayoutRectangle, ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Chip, type Option } from "./Chip";

interface FilterChipsProps<Value> {
  "aria-label": string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice that extends to the edges of the screen, and scrolls to its selected chip. */
export function FilterChips<Value>({
  "aria-label": label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const scrollOffset = Math.max(0, (chipCenters[String(value)] ?? 0) - windowWidth / 2);
  useEffect(() => scrollViewRef.current?.scrollTo({ x: scrollOffset }), [scrollOffset]);

  function saveChipCenter(chipValue: Value, { x, width }: LayoutRectangle) {
    setChipCenters((centers) => ({ ...centers, [String(chipValue)]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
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
          onLayout={({ nativeEvent }) => saveChipCenter(option.value, nativeEvent.layout)}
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
