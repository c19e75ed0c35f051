import { StyleSheet, View } from "react-native";

import { avatarColors, radii } from "@/theme";
import { pickByText } from "@/utils/arrays";
import { getInitials } from "@/utils/text";

import { Text } from "./Text";

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const backgroundColor = pickByText(avatarColors, name);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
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

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
