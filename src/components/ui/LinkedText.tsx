import type { ComponentProps } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { useOpenLink } from "@/hooks/links";
import { type ColorName, useColors } from "@/theme";
import { splitLinks } from "@/utils/links";

import { Text } from "./Text";

interface LinkedTextProps extends ComponentProps<typeof Text> {
  children: string;
  linkColor?: ColorName;
}

/** A `Text` for what a user has written. Its web links open in the in-app browser. */
export function LinkedText({ children, linkColor = "info", ...props }: LinkedTextProps) {
  const colors = useColors();
  const openLink = useOpenLink();
  return (
    <Text {...props}>
      {splitLinks(children).map(({ text, url }, index) =>
        url === undefined ? (
          text
        ) : (
          <NativeText
            key={index}
            role="link"
            style={[styles.link, { color: colors[linkColor] }]}
            onPress={() => openLink(url)}
          >
            {text}
          </NativeText>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
