import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type ColorName, typography, useColors } from "@/theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = "body", color = "text", isCentered, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
});
