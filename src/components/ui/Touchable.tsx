import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useIsOffline } from "@/state/connectionStore";
import { sizes } from "@/theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Disables the control while offline. Set it on every control that writes. */
  requiresConnection?: boolean;
}

export type ControlProps = Pick<
  TouchableProps,
  "onPress" | "disabled" | "requiresConnection" | "aria-label" | "style"
>;

/** The base of every control: a role, the minimum touch target, and pressed and disabled states. */
export function Touchable({
  role = "button",
  disabled,
  requiresConnection,
  style,
  ...props
}: TouchableProps) {
  const isOffline = useIsOffline();
  const isDisabled = Boolean(disabled || (requiresConnection && isOffline));
  return (
    <Pressable
      {...props}
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
