import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import { typography } from "@/theme";

import { TextField, type TextFieldProps } from "./TextField";

/** A large, focused field for a sign-in or invite code. */
export function CodeField<Input extends FieldValues, Output>(props: TextFieldProps<Input, Output>) {
  return (
    <TextField
      autoFocus
      autoCapitalize="characters"
      autoCorrect={false}
      maxFontSizeMultiplier={1.2}
      inputStyle={styles.input}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.display.fontFamily,
    fontSize: 26,
    letterSpacing: 5,
    textAlign: "center",
  },
});
