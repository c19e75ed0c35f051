import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { t } from "@lingui/core/macro";
import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAndroidBackButton } from "@/hooks/androidBackButton";
import { usePhoneLanguageLock } from "@/hooks/phoneLanguage";
import { hideSnackbar } from "@/state/snackbarStore";
import { radii, spacing, useColors } from "@/theme";

import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

interface SheetProps {
  title: string;
  overline?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that fits its content. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
  // The portal is above the navigator, so the sheet would cover a screen that a push opens.
  return useIsFocused() ? <VisibleSheet {...props} /> : null;
}

function VisibleSheet({ title, overline, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => Keyboard.dismiss(), []);
  // An earlier snackbar would cover the sheet's controls with its own action.
  useEffect(() => hideSnackbar(), []);
  useAndroidBackButton(onClose);
  usePhoneLanguageLock();

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <BottomSheet
          // By default the sheet is one accessibility element, which hides its content on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.xxl}
          style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            <Row>
              <View style={styles.titles}>
                {overline !== undefined && (
                  <Text variant="overline" color="accent" maxFontSizeMultiplier={1.6}>
                    {overline}
                  </Text>
                )}
                <Text role="heading" variant="title" maxFontSizeMultiplier={1.6}>
                  {title}
                </Text>
              </View>
              <IconButton icon="close" aria-label={t`Close`} onPress={onClose} />
            </Row>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: "hidden",
  },
  content: { gap: spacing.md, padding: spacing.xl },
  titles: { flex: 1 },
});
