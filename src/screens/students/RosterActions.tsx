import { t } from "@lingui/core/macro";

import { useIsNarrowWindow } from "@/hooks/windowSize";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";

/** An admin's actions on many students, above the list of students. */
export function RosterActions() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  return (
    <Row wraps>
      <Button
        label={t`Invitations`}
        icon={isNarrow ? undefined : "email-outline"}
        variant="secondary"
        isCompact
        style={styles.button}
        onPress={() => navigation.navigate("Invitations")}
      />
      <Button
        label={t`Paper consents`}
        icon={isNarrow ? undefined : "file-sign"}
        variant="secondary"
        isCompact
        requiresConnection
        style={styles.button}
        onPress={() => navigation.navigate("PaperConsentSelection")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
