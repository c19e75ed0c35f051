import { useTitleVariant } from "@/hooks/windowSize";
import { StyleSheet, View } from "react-native";

import { ChildSwitcher } from "@/components/layout/ChildSwitcher";
import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAcademy, useAccount } from "@/hooks/account";
import type { Child } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

export function HomeTitleBar({ child }: { child: Child }) {
  const academy = useAcademy();
  const hasSiblings = useAccount().children.length > 1;
  const titleVariant = useTitleVariant(child.name);
  return (
    <Row>
      <ChildSwitcher indicator={null} style={styles.switcher}>
        <Avatar name={child.name} />
        <View style={styles.titles}>
          <Text variant="overline" color="onHeroAccent" maxFontSizeMultiplier={1.2}>
            {academy.name}
          </Text>
          <Row style={styles.name}>
            <Text role="heading" variant={titleVariant} color="onHero" maxFontSizeMultiplier={1.4}>
              {child.name}
            </Text>
            {hasSiblings && <Icon name="chevron-down" color="action" size={22} />}
          </Row>
        </View>
      </ChildSwitcher>
      <SettingsButton variant="hero" />
    </Row>
  );
}

const styles = StyleSheet.create({
  switcher: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
  name: { gap: spacing.xs },
});
