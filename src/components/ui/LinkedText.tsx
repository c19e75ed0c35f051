import type { ComponentProps } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { useOpenLink } from "@/hooks/links";
import { useColors } from "@/theme";
import { splitLinks } from "@/utils/links";

import { Text } from "./Text";

/** A `Text` for what a user has written. Its web links open in the in-app browser. */
export function LinkedText({
  children,
  ...props
}: ComponentProps<typeof Text> & { children: string }) {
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
            style={[styles.link, { color: colors.info }]}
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
