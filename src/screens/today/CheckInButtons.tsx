import { t } from "@lingui/core/macro";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import type { CheckInAction } from "@/queries/checkIns";
import { sizes, spacing } from "@/theme";

const SLOT_WIDTH = 66;

interface CheckInButtonsProps {
  studentName: string;
  hasArrived?: boolean;
  isLate?: boolean;
  hasLeft?: boolean;
  onPress: (action: CheckInAction) => void;
}

/** Arrive and Leave. A recorded action becomes an icon in a slot of the same size. */
export function CheckInButtons({
  studentName,
  hasArrived,
  isLate,
  hasLeft,
  onPress,
}: CheckInButtonsProps) {
  const { fontScale } = useWindowDimensions();
  const slotStyle = [styles.slot, { width: SLOT_WIDTH * fontScale }];
  return (
    <View style={styles.buttons}>
      <View style={slotStyle}>
        {hasArrived && isLate && <IconTile icon="clock-outline" tone="warning" />}
        {hasArrived && !isLate && <IconTile icon="check-bold" tone="success" />}
        {!hasArrived && (
          <Button
            label={t`Arrive`}
            aria-label={t`Arrive, ${studentName}`}
            isCompact
            requiresConnection
            style={styles.button}
            onPress={() => onPress("arrival")}
          />
        )}
      </View>
      <View style={slotStyle}>
        {hasLeft ? (
          <IconTile icon="exit-run" tone="neutral" />
        ) : (
          <Button
            label={t({ message: "Leave", context: "check a student out" })}
            aria-label={t`Leave, ${studentName}`}
            variant="secondary"
            isCompact
            requiresConnection
            style={styles.button}
            onPress={() => onPress("departure")}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 6, marginLeft: "auto" },
  slot: { minHeight: sizes.touchTarget, alignItems: "flex-end", justifyContent: "center" },
  button: { alignSelf: "stretch", paddingHorizontal: spacing.xs },
});
