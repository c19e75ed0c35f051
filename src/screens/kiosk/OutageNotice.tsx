import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/announcement";
import type { Keypad } from "@/services/generated/api.schemas";
import { radii, spacing, useColors } from "@/theme";
import { formatTime } from "@/utils/dates";

import { DIGIT_BOX_HEIGHT, getScaledTextStyle, useKeypadLayout } from "./keypadLayout";

interface Outage {
  icon: IconName;
  title: string;
}

interface KeypadState {
  keypad: Keypad | undefined;
  isOffline: boolean;
  isError: boolean;
}

export function getDeskMessage(): string {
  return t`Please check in or out at the desk.`;
}

/** Returns why the keypad accepts no number, or null if it does or is still loading. */
export function describeOutage({ keypad, isOffline, isError }: KeypadState): Outage | null {
  if (isOffline) {
    return { icon: "cloud-off-outline", title: t`The keypad is offline` };
  }
  if (keypad?.paused_until) {
    return {
      icon: "timer-sand",
      title: t`Paused until ${{ time: formatTime(keypad.paused_until) }}`,
    };
  }
  return isError && !keypad ? { icon: "alert-circle-outline", title: t`Out of order` } : null;
}

export function OutageNotice({ outage }: { outage: Outage }) {
  const colors = useColors();
  const { scale } = useKeypadLayout();
  useAnnouncement(getDeskMessage());
  const sizeStyle = { minHeight: DIGIT_BOX_HEIGHT * scale, borderRadius: radii.card * scale };
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, sizeStyle, { backgroundColor: colors.warningFill }]}
    >
      <Icon name={outage.icon} color="warning" size={24 * scale} />
      <Text
        variant="bodyBold"
        color="warning"
        maxFontSizeMultiplier={1.4}
        style={getScaledTextStyle("bodyBold", Math.max(1, scale))}
      >
        {getDeskMessage()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
