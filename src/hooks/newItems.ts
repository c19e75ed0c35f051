import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

const MAX_TOP_OFFSET = 24;

/**
 * FlashList keeps its first visible item in position, which hides an item that is inserted before
 * it. This hook keeps a list that is at its top there, and otherwise reports the hidden item.
 */
export function useNewItemTracking<Item extends { id: string }>(
  listRef: RefObject<FlashListRef<Item> | null>,
  items: Item[] | undefined,
) {
  const [hiddenItemId, setHiddenItemId] = useState<string>();
  const previousItemsRef = useRef(items);
  const positionRef = useRef({ isAtTop: true, firstVisibleIndex: 0 });
  const hiddenIndex = items?.findIndex(({ id }) => id === hiddenItemId) ?? -1;

  useEffect(() => {
    const previousIds = previousItemsRef.current?.map(({ id }) => id) ?? [];
    previousItemsRef.current = items;
    if (items === undefined || previousIds.every((id, index) => id === items[index]?.id)) {
      return;
    }
    const { isAtTop, firstVisibleIndex } = positionRef.current;
    const newIndex = items.findIndex(({ id }) => !previousIds.includes(id));
    // FlashList corrects the scroll offset after it has measured the new items.
    requestAnimationFrame(() => {
      if (isAtTop) {
        listRef.current?.scrollToOffset({ offset: 0 });
      } else if (newIndex <= firstVisibleIndex) {
        setHiddenItemId(items[newIndex]?.id);
      }
    });
  }, [items, listRef]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const isAtTop = nativeEvent.contentOffset.y <= MAX_TOP_OFFSET;
    const firstVisibleIndex = listRef.current?.getFirstVisibleIndex() ?? 0;
    positionRef.current = { isAtTop, firstVisibleIndex };
    if (firstVisibleIndex <= hiddenIndex) {
      setHiddenItemId(undefined);
    }
  }

  function showHiddenItem() {
    setHiddenItemId(undefined);
    void listRef.current?.scrollToIndex({ index: hiddenIndex, animated: true });
  }

  return { hasHiddenItem: hiddenIndex !== -1, handleScroll, showHiddenItem };
}
