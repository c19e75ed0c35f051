import { t } from "@lingui/core/macro";
import { useEffect, useRef } from "react";
import { View, useWindowDimensions, Keyboard, ScrollView, StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";

import { closeConfirmation, useConfirmationStore } from "@/state/confirmationStore";
import { spacing, useColors } from "@/theme";

import { Button } from "./Button";
import { Text } from "./Text";

/** Shows the dialog of `requestConfirmation`. */
export function ConfirmationHost() {
  const colors = useColors();
  const windowHeight = useWindowDimensions().height;
  const confirmation = useConfirmationStore((state) => state.confirmation);
  const messageRef = useRef<ScrollView>(null);
  useEffect(() => Keyboard.dismiss(), [confirmation]);
  if (confirmation === null) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, alternative } =
    confirmation;

  function closeWithAction(action: () => void) {
    closeConfirmation();
    action();
  }

  return (
    <Portal>
      <Dialog
        visible
        style={[styles.dialog, { borderColor: colors.border }]}
        onDismiss={closeConfirmation}
      >
        <View role="alertdialog" aria-label={title} style={styles.body}>
          {/* With large text, only the scroll indicator shows that the message continues. */}
          <ScrollView
            ref={messageRef}
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerStyle={styles.content}
            onContentSizeChange={() => messageRef.current?.flashScrollIndicators()}
          >
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.6}>
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          {/* The buttons scroll separately, so that a long message cannot push them out of view. */}
          <ScrollView
            alwaysBounceVertical={false}
            style={[styles.buttons, { maxHeight: windowHeight / 2 }]}
            contentContainerStyle={styles.content}
          >
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={() => closeWithAction(onConfirm)}
            />
            {alternative && (
              <Button
                label={alternative.label}
                variant="secondary"
                onPress={() => closeWithAction(alternative.onPress)}
              />
            )}
            <Button
              label={cancelLabel ?? t`Cancel`}
              variant="secondary"
              onPress={closeConfirmation}
            />
          </ScrollView>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "90%", borderWidth: 1, paddingBottom: spacing.xxl },
  body: { flexShrink: 1, gap: spacing.xl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl },
  buttons: { flexShrink: 0 },
});
