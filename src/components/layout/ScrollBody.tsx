import { createContext, type ReactNode, useRef } from "react";
import { RefreshControl, type ScrollViewProps, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { useCollapsingHeader } from "@/hooks/collapsingHeader";
import { useBottomInset } from "@/hooks/insets";
import { spacing, useColors } from "@/theme";

// Leaves room below the focused input for its error message and the screen's footer.
const KEYBOARD_OFFSET = 130;

/** Scrolls the enclosing `ScrollBody` to a view inside it. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollBodyProps {
  isRefreshing?: boolean;
  onRefresh?: () => void;
  children: ReactNode;
}

export function ScrollBody({ isRefreshing = false, onRefresh, children }: ScrollBodyProps) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const { handleScroll, topPadding } = useCollapsingHeader();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  function scrollToView(view: View) {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - spacing.xl }),
      );
    }
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.accent}
            progressViewOffset={topPadding}
            onRefresh={onRefresh}
          />
        )
      }
      onScroll={handleScroll}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.content,
          { paddingTop: topPadding, paddingBottom: bottomInset + spacing.xxl },
        ]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

/** The scroll view of a virtualized list whose rows have text inputs. */
export function renderInputListScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
