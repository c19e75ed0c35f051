import { t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { CourseUnit } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

import { UnitNumber } from "./UnitNumber";

interface UnitOrderRowProps {
  unit: CourseUnit;
  isLast: boolean;
  onPress: () => void;
  onMove: (seq: number) => void;
}

export function UnitOrderRow({ unit, isLast, onPress, onMove }: UnitOrderRowProps) {
  const { title, seq } = unit;
  return (
    <Row style={styles.row}>
      <Touchable aria-label={t`${title}, position ${seq}`} style={styles.unit} onPress={onPress}>
        <UnitNumber seq={seq} />
        <Text variant="bodyBold">{title}</Text>
      </Touchable>
      <IconButton
        icon="arrow-up"
        aria-label={t`Move ${title} up`}
        disabled={seq === 1}
        onPress={() => onMove(seq - 1)}
      />
      <IconButton
        icon="arrow-down"
        aria-label={t`Move ${title} down`}
        disabled={isLast}
        onPress={() => onMove(seq + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  unit: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
});
