import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "@/hooks/announcement";
import { hideSnackbar, useSnackbarStore } from "@/state/snackbarStore";
import { getTextStyle, radii, sizes, spacing } from "@/theme";

import { Text } from "./Text";

/** Shows the message of `showSnackbar`. */
export function SnackbarHost() {
  const { messageCount, message, action } = useSnackbarStore();
  const bottomOffset = useBottomOffset();
  if (message === null) {
    return null;
  }
  return (
    <Snackbar
      // A new key restarts the timeout for each message.
      key={messageCount}
      visible
      duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={
        action && {
          ...action,
          labelStyle: getTextStyle("bodyBold", action.label),
          contentStyle: styles.action,
        }
      }
      wrapperStyle={{ bottom: bottomOffset }}
      style={styles.snackbar}
      onDismiss={hideSnackbar}
    >
      <SnackbarMessage message={message} />
    </Snackbar>
  );
}

function SnackbarMessage({ message }: { message: string }) {
  useAnnouncement(message);
  return <Text color="onHero">{message}</Text>;
}

/** Returns the distance from the safe area. The keyboard covers the tab bar and lifts the footer. */
function useBottomOffset(): number {
  const { tabBar, footer } = useSnackbarStore((state) => state.offsets);
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const insets = useSafeAreaInsets();
  return footer + Math.max(tabBar, keyboardHeight - insets.bottom);
}

const styles = StyleSheet.create({
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radii.control },
  action: { minHeight: sizes.touchTarget },
});
