import { t } from "@lingui/core/macro";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useRef } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/states/OfflineBanner";
import type { QueryStateProps } from "@/components/states/QueryPlaceholder";
import { FeedSkeleton, ListSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { ListCardSegment } from "@/components/ui/Card";
import { useShiftGuard } from "@/components/ui/ShiftGuard";
import { useBottomInset } from "@/hooks/insets";
import { useNewItemTracking } from "@/hooks/newItems";
import { useIsOffline } from "@/state/connectionStore";
import { radii, shadows, spacing, useColors } from "@/theme";

import { QueryFallback } from "./QueryBody";
import { renderInputListScrollView } from "./ScrollBody";

interface QueryListProps<Item> extends QueryStateProps<unknown> {
  /** Derived from `query.data`. */
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  /** "rows" joins the items in one card, "cards" spaces them, and "plain" adds no wrapper. */
  layout: "rows" | "cards" | "plain";
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement;
  /** Labels the button that scrolls to an item that has arrived above the visible ones. */
  newItemLabel?: string;
  /** Keeps the focused text input of a row above the keyboard. */
  hasInputs?: boolean;
  /** How many points beyond the viewport items are rendered. */
  drawDistance?: number;
  /** The item that is at the top when the list opens. */
  initialIndex?: number;
}

/** A virtualized `QueryBody` that loads the next page on scroll. */
export function QueryList<Item extends { id: string }>({
  items,
  renderItem,
  layout,
  header,
  footer,
  emptyState,
  newItemLabel,
  hasInputs,
  drawDistance,
  initialIndex = 0,
  ...stateProps
}: QueryListProps<Item>) {
  const { query } = stateProps;
  const colors = useColors();
  const bottomInset = useBottomInset();
  const isStale = useIsOffline() || query.error !== null;
  const listRef = useRef<FlashListRef<Item>>(null);
  const { hasHiddenItem, handleScroll, showHiddenItem } = useNewItemTracking(listRef, items);
  const getGuardStyle = useShiftGuard(items?.map(({ id }) => id) ?? []);
  if (query.data === undefined || items === undefined) {
    const defaultSkeleton = layout === "cards" ? <FeedSkeleton /> : <ListSkeleton />;
    return <QueryFallback skeleton={defaultSkeleton} {...stateProps} />;
  }
  const lastIndex = items.length - 1;
  // If the list opens scrolled, a banner in its header would be out of view.
  const opensScrolled = initialIndex > 0;
  const banner = isStale && (
    <View style={styles.section}>
      <OfflineBanner updatedAt={query.updatedAt} hasRefetchFailed={query.error !== null} />
    </View>
  );

  function renderListItem({ item, index }: { item: Item; index: number }) {
    if (layout === "rows") {
      return (
        <View style={getGuardStyle(index)}>
          <ListCardSegment isFirst={index === 0} isLast={index === lastIndex}>
            {renderItem(item)}
          </ListCardSegment>
        </View>
      );
    }
    return (
      <View style={[layout === "cards" && styles.section, getGuardStyle(index)]}>
        {renderItem(item)}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {opensScrolled && <View style={styles.fixedBanner}>{banner}</View>}
      <FlashList
        ref={listRef}
        data={items}
        initialScrollIndex={opensScrolled ? initialIndex : undefined}
        drawDistance={drawDistance}
        keyExtractor={(item) => item.id}
        renderItem={renderListItem}
        ListHeaderComponent={
          <>
            {!opensScrolled && banner}
            {Boolean(header) && <View style={styles.section}>{header}</View>}
          </>
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          query.loadNextPage && !isStale ? (
            <ActivityIndicator
              aria-label={t`Loading more`}
              color={colors.accent}
              style={styles.spinner}
            />
          ) : (
            <View style={styles.footer}>{footer}</View>
          )
        }
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: bottomInset + spacing.xxl,
        }}
        renderScrollComponent={hasInputs ? renderInputListScrollView : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={hasInputs ? "none" : "on-drag"}
        refreshing={query.isRefreshing}
        onRefresh={query.refreshQuery}
        onEndReached={query.loadNextPage}
        onScroll={handleScroll}
      />
      {hasHiddenItem && newItemLabel !== undefined && (
        <Button
          label={newItemLabel}
          icon="arrow-up"
          isCompact
          style={styles.newItemButton}
          onPress={showHiddenItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  fixedBanner: { paddingHorizontal: spacing.lg },
  newItemButton: {
    position: "absolute",
    top: spacing.sm,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.card,
  },
  section: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
  spinner: { padding: spacing.lg },
});
