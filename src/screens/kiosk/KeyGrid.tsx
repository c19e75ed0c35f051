import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/theme";

import { getScaledTextStyle, useKeypadLayout } from "./keypadLayout";

const DIGIT_ROWS = ["123", "456", "789"];
const KEY_HEIGHT = 78;
const KEY_RADIUS = 28;
const KEY_GAP = 14;
const ICON_SIZE = 30;

interface KeyGridProps {
  width: number;
  isDisabled: boolean;
  /** Needed only if numbers differ in length, because the longest are sent with their last digit. */
  hasSubmitKey: boolean;
  canSubmit: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function KeyGrid({
  width,
  isDisabled,
  hasSubmitKey,
  canSubmit,
  onDigit,
  onDelete,
  onSubmit,
}: KeyGridProps) {
  const gap = KEY_GAP * useKeypadLayout().scale;
  const keyProps = { width: (width - 2 * gap) / 3, isDisabled };

  function renderDigitKey(digit: string) {
    return <Key key={digit} {...keyProps} label={digit} onPress={() => onDigit(digit)} />;
  }

  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={[styles.row, { gap }]}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        {hasSubmitKey && (
          <Key
            {...keyProps}
            label={t`OK`}
            isPrimary
            isDisabled={isDisabled || !canSubmit}
            onPress={onSubmit}
          />
        )}
        {renderDigitKey("0")}
        <Key {...keyProps} label={t`Delete digit`} icon="backspace-outline" onPress={onDelete} />
      </View>
    </View>
  );
}

interface KeyProps {
  label: string;
  /** Shown in place of `label`. */
  icon?: IconName;
  width: number;
  isPrimary?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function Key({ label, icon, width, isPrimary, isDisabled, onPress }: KeyProps) {
  const colors = useColors();
  const { scale } = useKeypadLayout();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.key,
        {
          width,
          height: KEY_HEIGHT * scale,
          borderRadius: KEY_RADIUS * scale,
          backgroundColor: isPrimary ? colors.action : colors.heroFill,
          borderColor: colors.heroBorder,
        },
      ]}
    >
      {icon ? (
        <Icon name={icon} color="onHero" size={ICON_SIZE * scale} />
      ) : (
        <Text
          variant="display"
          color={isPrimary ? "onAction" : "onHero"}
          allowFontScaling={false}
          style={getScaledTextStyle("display", scale)}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "flex-end" },
  key: { alignItems: "center", justifyContent: "center", borderWidth: 1 },
});
