import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { radii, spacing, useColors } from "@/theme";

import { DIGIT_BOX_HEIGHT, getScaledTextStyle, useKeypadLayout } from "./keypadLayout";

const MAX_BOX_WIDTH = 62;

interface DigitBoxesProps {
  digits: string;
  boxCount: number;
  /** Hides `digits` from bystanders while the student's name is on screen. */
  isMasked: boolean;
}

export function DigitBoxes({ digits, boxCount, isMasked }: DigitBoxesProps) {
  const characters = isMasked ? "•".repeat(digits.length) : digits;
  const colors = useColors();
  const { scale } = useKeypadLayout();
  const sizeStyle = {
    maxWidth: MAX_BOX_WIDTH * scale,
    height: DIGIT_BOX_HEIGHT * scale,
    borderRadius: radii.card * scale,
  };

  function getColorStyle(index: number) {
    if (index < digits.length) {
      return { backgroundColor: colors.onHero, borderColor: colors.onHero };
    }
    return { borderColor: index === digits.length ? colors.action : colors.heroBorder };
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t`${{ digitCount: digits.length }} of ${boxCount} digits typed`}
      style={[styles.row, { gap: spacing.md * scale }]}
    >
      {Array.from({ length: boxCount }, (_, index) => (
        <View key={index} style={[styles.box, sizeStyle, getColorStyle(index)]}>
          <Text
            variant="display"
            color="onAction"
            allowFontScaling={false}
            style={getScaledTextStyle("display", scale)}
          >
            {characters[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center" },
  box: { flex: 1, alignItems: "center", justifyContent: "center", borderWidth: 2 },
});
