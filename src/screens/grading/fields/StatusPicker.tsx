import { StyleSheet } from "react-native";

import { UNIT_STATUS_APPEARANCES } from "@/components/learning/unitStatusAppearances";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import type { UnitStatus } from "@/drafts/schemas";
import { UNIT_STATUSES } from "@/drafts/unitValues";

interface StatusPickerProps {
  value: UnitStatus;
  onChange: (status: UnitStatus) => void;
}

export function StatusPicker({ value, onChange }: StatusPickerProps) {
  return (
    <Row wraps role="radiogroup" aria-label="Unit status">
      {UNIT_STATUSES.map((status) => (
        <Chip
          key={status}
          label={UNIT_STATUS_APPEARANCES[status].label}
          isSelected={status === value}
          style={styles.chip}
          onPress={() => onChange(status)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 2 },
});
