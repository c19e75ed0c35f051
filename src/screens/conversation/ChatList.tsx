import { t } from "@lingui/core/macro";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { FlatList, type ScrollViewProps, StyleSheet, View } from "react-native";
import {
  KeyboardChatScrollView,
  KeyboardController,
  KeyboardGestureArea,
  useReanimatedKeyboardAnimation,
} from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useBottomInset } from "@/hooks/insets";
import { shadows, spacing } from "@/theme";

import { COMPOSER_INPUT_ID } from "./Composer";
import type { ListItem } from "./listItems";

const MAX_END_OFFSET = 24;

interface ChatListProps {
  /** Newest first. */
  items: ListItem[];
  renderItem: (item: ListItem) => ReactElement;
  /** Shown above the oldest item. */
  header: ReactNode;
  /** A change to another id scrolls to the newest item. */
  sendingMessageId: string | undefined;
  /** True while the list is scrolled to its newest item. */
  isAtEnd: boolean;
  hasUnreadItem: boolean;
  loadNextPage: (() => void) | undefined;
  onIsAtEndChange: (isAtEnd: boolean) => void;
}

/** An inverted list that keeps its newest item above the keyboard and the screen's footer. */
export function ChatList({
  items,
  renderItem,
  header,
  sendingMessageId,
  isAtEnd,
  hasUnreadItem,
  loadNextPage,
  onIsAtEndChange,
}: ChatListProps) {
  const listRef = useRef<FlatList<ListItem>>(null);

  useEffect(() => {
    if (sendingMessageId !== undefined) {
      scrollToNewestItem(listRef.current);
    }
  }, [sendingMessageId]);

  return (
    <KeyboardGestureArea
      interpolator="ios"
      textInputNativeID={COMPOSER_INPUT_ID}
      style={styles.container}
    >
      {/* FlashList 2.0 has no inverted mode. */}
      <FlatList
        ref={listRef}
        inverted
        data={items}
        keyExtractor={(item) => item.message.id}
        renderItem={({ item }) => renderItem(item)}
        renderScrollComponent={renderChatScrollView}
        ListFooterComponent={
          <View>
            <KeyboardSpacer />
            {header}
          </View>
        }
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        // A new item moves the others only while the user is at the end of the list.
        maintainVisibleContentPosition={isAtEnd ? undefined : { minIndexForVisible: 0 }}
        onEndReached={loadNextPage}
        onScroll={({ nativeEvent }) =>
          onIsAtEndChange(nativeEvent.contentOffset.y <= MAX_END_OFFSET)
        }
      />
      {!isAtEnd && (
        <EndButton
          hasUnreadItem={hasUnreadItem}
          onPress={() => scrollToNewestItem(listRef.current)}
        />
      )}
    </KeyboardGestureArea>
  );
}

function EndButton({ hasUnreadItem, onPress }: { hasUnreadItem: boolean; onPress: () => void }) {
  if (hasUnreadItem) {
    return (
      <Button
        label={t`New message`}
        icon="chevron-down"
        isCompact
        style={styles.endButton}
        onPress={onPress}
      />
    );
  }
  return (
    <IconButton
      icon="chevron-down"
      aria-label={t`Go to the newest message`}
      style={styles.endButton}
      onPress={onPress}
    />
  );
}

function renderChatScrollView(props: ScrollViewProps) {
  return <ChatScrollView {...props} />;
}

function ChatScrollView(props: ScrollViewProps) {
  return (
    <KeyboardChatScrollView
      {...props}
      inverted
      // `ScreenFooter` rises by the keyboard's height less this inset, and so must the list.
      offset={useBottomInset()}
      keyboardDismissMode="interactive"
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
    />
  );
}

/** Keeps the keyboard from lifting a short list, which starts at the top, out of view. */
function KeyboardSpacer() {
  const { height: translation, progress } = useReanimatedKeyboardAnimation();
  const bottomInset = useBottomInset();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(0, -translation.get() - bottomInset * progress.get()),
  }));
  return <Animated.View style={heightStyle} />;
}

/** On iOS, the list ends at minus its keyboard inset. Both platforms clamp a lower offset. */
function scrollToNewestItem(list: FlatList<ListItem> | null): void {
  list?.scrollToOffset({ offset: -KeyboardController.state().height });
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "flex-end", paddingHorizontal: spacing.lg },
  endButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.md,
    boxShadow: shadows.card,
  },
});
