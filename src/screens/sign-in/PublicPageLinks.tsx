import { msg, t } from "@lingui/core/macro";
import { StyleSheet } from "react-native";

import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useOpenPublicPage } from "@/hooks/links";
import { spacing } from "@/theme";

const LINKS = [
  { path: "/privacy", label: msg`Privacy policy` },
  { path: "/account-deletion", label: msg`Account deletion` },
] as const;

/** The links at the bottom of the sign-in screen. */
export function PublicPageLinks() {
  const openPublicPage = useOpenPublicPage();
  return (
    <Row wraps style={styles.links}>
      {LINKS.map(({ path, label }) => (
        <Touchable key={path} role="link" style={styles.link} onPress={() => openPublicPage(path)}>
          <Text variant="captionBold" color="accent">
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center", marginTop: -spacing.md },
  link: { justifyContent: "center", paddingHorizontal: spacing.sm },
});
