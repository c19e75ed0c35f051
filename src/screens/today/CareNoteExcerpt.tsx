import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/theme";

export function CareNoteExcerpt({ text }: { text: string }) {
  return (
    <Row style={styles.row}>
      <Icon name="alert-circle-outline" size={16} color="warning" />
      <Text variant="caption" color="warning" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingBottom: 10 },
  text: { flex: 1 },
});
