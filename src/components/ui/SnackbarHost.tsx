import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { hideSnackbar, useSnackbarStore } from "@/state/snackbarStore";
import { radii, sizes, spacing, typography } from "@/theme";

import { Text } from "./Text";

/** Shows the message of `showSnackbar`. */
export function SnackbarHost() {
  const { messageCount, message, action, bottomOffset } = useSnackbarStore();
  if (message === null) {
    return null;
  }
  return (
    <Snackbar
      // A new key restarts the timeout for each message.
      key={messageCount}
      visible
      duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={action && { ...action, labelStyle: typography.bodyBold, contentStyle: styles.action }}
      wrapperStyle={{ bottom: bottomOffset }}
      style={styles.snackbar}
      onDismiss={hideSnackbar}
    >
      <Text color="onHero">{message}</Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.control },
  action: { minHeight: sizes.touchTarget },
});
