import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip, type Option } from "@/components/ui/Chip";
import { radii } from "@/theme";

export type ResultsSection = "scores" | "projects";

const SECTION_OPTIONS: Option<ResultsSection>[] = [
  { value: "scores", label: "Scores" },
  { value: "projects", label: "Projects" },
];

interface SectionSwitchProps {
  value: ResultsSection;
  onChange: (section: ResultsSection) => void;
}

export function SectionSwitch({ value, onChange }: SectionSwitchProps) {
  return (
    <Card role="radiogroup" aria-label="Section" style={styles.track}>
      {SECTION_OPTIONS.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          style={styles.segment}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", gap: 0, padding: 2, borderRadius: radii.pill },
  segment: { flex: 1, borderWidth: 0, borderRadius: radii.pill },
});
