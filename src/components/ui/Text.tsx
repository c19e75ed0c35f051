import { Children, type ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  StyleSheet,
} from "react-native";

import { insertWordJoiners } from "@/i18n/hangul";
import { type ColorName, getTextStyle, type TextVariant, useColors } from "@/theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered,
  style,
  children,
  ...props
}: TextProps) {
  const colors = useColors();
  const text = Children.toArray(children)
    .filter((child) => typeof child === "string")
    .join("");
  // Android has no equivalent of `lineBreakStrategyIOS`. Copied text must not contain joiners.
  const needsWordJoiners = Platform.OS === "android" && !props.selectable;
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles.text,
        getTextStyle(variant, text),
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    >
      {needsWordJoiners ? Children.map(children, addWordJoiners) : children}
    </NativeText>
  );
}

function addWordJoiners(child: ReactNode): ReactNode {
  return typeof child === "string" ? insertWordJoiners(child) : child;
}

const styles = StyleSheet.create({
  // Without `minWidth`, a browser lets a long word overflow its row. A phone breaks the word.
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: "center" },
});
