import { type ReactNode, type Ref, type RefObject, use, useImperativeHandle, useRef } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { type StyleProp, StyleSheet, type TextInput, View, type ViewStyle } from "react-native";

import { ScrollToViewContext } from "@/components/layout/ScrollBody";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/announcement";
import { spacing } from "@/theme";

/** The props that every form field takes. */
export interface FormFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldProps {
  label?: string;
  hint?: string;
  errorMessage?: string;
  /** The form calls `focus` on its first invalid field, which scrolls the field into view. */
  focusRef?: Ref<{ focus: () => void }>;
  /** A text input that receives the focus at the same time. */
  inputRef?: RefObject<TextInput | null>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  focusRef,
  inputRef,
  style,
  children,
}: FieldProps) {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useAnnouncement(errorMessage);
  useImperativeHandle(focusRef, () => ({
    focus() {
      inputRef?.current?.focus();
      if (viewRef.current) {
        scrollToView?.(viewRef.current);
      }
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {label !== undefined && <Text variant="captionBold">{label}</Text>}
      {children}
      {errorMessage !== undefined && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" color="error" size={16} />
          <Text variant="captionBold" color="error">
            {errorMessage}
          </Text>
        </View>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
