import { StyleSheet, View } from "react-native";

import { radii, type Tone, useColors } from "@/theme";

import { Icon, type IconName } from "./Icon";

export function IconTile({ icon, tone = "accent" }: { icon: IconName; tone?: Tone }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} color={tone} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.icon,
    alignItems: "center",
    justifyContent: "center",
  },
});
