import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { LanguageSheet } from "@/components/ui/LanguageSheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import languageNames from "@/i18n/languageNames.json";
import { useLanguage } from "@/state/languageStore";
import { spacing } from "@/theme";

export function LanguageButton() {
  const languageName = languageNames[useLanguage()];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t`Language: ${languageName}`}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="web" color="onHero" size={18} />
        <Text variant="captionBold" color="onHero">
          {languageName}
        </Text>
        <Icon name="chevron-down" color="onHeroSecondary" size={18} />
      </Touchable>
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
