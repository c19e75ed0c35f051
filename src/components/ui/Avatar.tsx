import { StyleSheet, View } from "react-native";

import { avatarColors, radii } from "@/theme";
import { getInitials } from "@/utils/text";

import { Text } from "./Text";

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}
    >
      <Text
        variant="heading"
        color="onAction"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getAvatarColor(name: string): string | undefined {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
