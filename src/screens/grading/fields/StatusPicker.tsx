import { radii, spacing } from "@/theme";
import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import type { UnitStatus } from "@/drafts/schemas";
import { UNIT_STATUSES } from "@/drafts/unitValues";
import { getUnitStatusLabel } from "@/utils/units";

interface StatusPickerProps {
  value: UnitStatus;
  onChange: (status: UnitStatus) => void;
}

export function StatusPicker({ value, onChange }: StatusPickerProps) {
  return (
    <Row wraps role="radiogroup" aria-label={t`Unit status`} style={styles.group}>
      {UNIT_STATUSES.map((status) => (
        <Chip
          key={status}
          label={getUnitStatusLabel(status)}
          isSelected={status === value}
          style={styles.chip}
          onPress={() => onChange(status)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { columnGap: spacing.xs },
  chip: { flexGrow: 1, paddingHorizontal: 2, borderRadius: radii.control },
});
