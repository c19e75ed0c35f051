import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { radii, useColors } from "@/theme";

export function UnitNumber({ seq }: { seq: number }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
      <Text variant="captionBold" color="accent" maxFontSizeMultiplier={1.4}>
        {seq}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
