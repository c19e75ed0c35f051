import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip, type Option } from "@/components/ui/Chip";
import { radii } from "@/theme";

export type ResultsSection = "scores" | "projects";

interface SectionSwitchProps {
  value: ResultsSection;
  onChange: (section: ResultsSection) => void;
}

export function SectionSwitch({ value, onChange }: SectionSwitchProps) {
  const options: Option<ResultsSection>[] = [
    { value: "scores", label: t`Scores` },
    { value: "projects", label: t`Projects` },
  ];
  return (
    <Card role="radiogroup" aria-label={t`Section`} style={styles.track}>
      {options.map((option) => (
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
