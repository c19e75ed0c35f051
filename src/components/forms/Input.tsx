import { useHasLargeText } from "@/hooks/windowSize";
import { type ComponentType, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { radii, sizes, spacing, typography, useColors } from "@/theme";

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputProps extends NativeInputProps {
  /** Omitted with large text, which needs the width. */
  icon?: IconName;
  isInvalid?: boolean;
  /** Replaces `TextInput`, which cannot move a bottom sheet above the keyboard. */
  inputComponent?: ComponentType<NativeInputProps>;
}

export function Input({
  icon,
  isInvalid,
  inputComponent,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const hasLargeText = useHasLargeText();
  const hasIcon = icon !== undefined && !hasLargeText;
  const NativeInput = inputComponent ?? TextInput;
  return (
    <View style={styles.container}>
      <NativeInput
        returnKeyType={inputProps.multiline ? "default" : "done"}
        {...inputProps}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: colors.controlBorder,
          },
          isFocused && { borderColor: colors.selected },
          isInvalid && { borderColor: colors.error },
          hasIcon && styles.withIcon,
          inputProps.multiline && styles.multiline,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {hasIcon && (
        <View style={styles.icon}>
          <Icon name={icon} color="textSecondary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  input: {
    minHeight: sizes.input,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  withIcon: { paddingLeft: 42 },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  icon: { position: "absolute", left: 14, pointerEvents: "none" },
});
