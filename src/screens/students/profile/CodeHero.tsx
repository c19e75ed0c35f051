import { StyleSheet } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

export function CodeHero({ code, caption }: { code: string; caption: string }) {
  return (
    <HeroSurface style={styles.hero}>
      <Text
        variant="display"
        color="onHeroAccent"
        maxFontSizeMultiplier={1.4}
        isCentered
        selectable
        style={styles.code}
      >
        {code}
      </Text>
      <Text variant="caption" color="onHeroSecondary" isCentered>
        {caption}
      </Text>
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, paddingVertical: spacing.xxl },
  code: { letterSpacing: 2 },
});
