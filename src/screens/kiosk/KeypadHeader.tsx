import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { Logo } from "@/components/artwork/Logo";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/theme";

import { getScaledTextStyle, useKeypadLayout } from "./keypadLayout";

const LOGO_SIZE = 56;

interface KeypadHeaderProps {
  academyName: string | undefined;
  title: string;
  isDisabled: boolean;
  onLogoPress: () => void;
}

export function KeypadHeader({ academyName, title, isDisabled, onLogoPress }: KeypadHeaderProps) {
  const { scale } = useKeypadLayout();
  return (
    <View style={[styles.header, { gap: spacing.md * scale, marginBottom: spacing.xxl * scale }]}>
      <Touchable aria-label={t`About this kiosk`} disabled={isDisabled} onPress={onLogoPress}>
        <Logo size={LOGO_SIZE * scale} />
      </Touchable>
      <Text
        variant="overline"
        color="onHeroAccent"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={getScaledTextStyle("overline", Math.max(1, scale))}
      >
        {academyName ?? "Codetrail"}
      </Text>
      <Text
        role="heading"
        variant="display"
        color="onHero"
        isCentered
        allowFontScaling={false}
        style={getScaledTextStyle("display", scale)}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center" },
});
