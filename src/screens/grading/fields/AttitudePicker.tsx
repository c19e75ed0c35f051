import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { radii, spacing } from "@/theme";

const ATTITUDES = ["1", "2", "3", "4", "5"];

interface AttitudePickerProps {
  label: string;
  value: string;
  onChange: (attitude: string) => void;
}

/** Pressing the selected attitude clears it. */
export function AttitudePicker({ label, value, onChange }: AttitudePickerProps) {
  return (
    <Row role="radiogroup" aria-label={label} style={styles.group}>
      {ATTITUDES.map((attitude) => (
        <Chip
          key={attitude}
          label={attitude}
          aria-label={t`${label}: ${{ rating: attitude }} of 5`}
          isSelected={attitude === value}
          style={styles.chip}
          onPress={() => onChange(attitude === value ? "" : attitude)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, gap: spacing.xs },
  chip: { flex: 1, paddingHorizontal: 0, borderRadius: radii.control },
});
