import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/states/OfflineBanner";
import type { QueryStateProps } from "@/components/states/QueryPlaceholder";
import { ListCardSegment } from "@/components/ui/Card";
import { useBottomInset } from "@/hooks/insets";
import { useIsOffline } from "@/state/connectionStore";
import { spacing, useColors } from "@/theme";

import { QueryFallback } from "./QueryBody";

interface QueryListProps<Item> extends QueryStateProps<unknown> {
  /** Derived from `query.data`. */
  items: Item[] | undefined;
  renderItem: (item: Item) => ReactElement;
  /** "rows" joins the items in one card, "cards" spaces them, and "plain" adds no wrapper. */
  layout: "rows" | "cards" | "plain";
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement;
}

/** A virtualized `QueryBody` that loads the next page on scroll. */
export function QueryList<Item extends { id: string }>({
  items,
  renderItem,
  layout,
  header,
  footer,
  emptyState,
  ...stateProps
}: QueryListProps<Item>) {
  const { query } = stateProps;
  const colors = useColors();
  const bottomInset = useBottomInset();
  const isStale = useIsOffline() || query.error !== null;
  if (query.data === undefined || items === undefined) {
    return <QueryFallback {...stateProps} />;
  }
  const lastIndex = items.length - 1;

  function renderListItem({ item, index }: { item: Item; index: number }) {
    if (layout === "rows") {
      return (
        <ListCardSegment isFirst={index === 0} isLast={index === lastIndex}>
          {renderItem(item)}
        </ListCardSegment>
      );
    }
    return <View style={layout === "cards" && styles.section}>{renderItem(item)}</View>;
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderListItem}
      ListHeaderComponent={
        <View style={(isStale || Boolean(header)) && styles.section}>
          <OfflineBanner updatedAt={query.updatedAt} hasRefetchFailed={query.error !== null} />
          {header}
        </View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        query.loadNextPage && !isStale ? (
          <ActivityIndicator
            aria-label="Loading more"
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
      // At the top of the list, show a prepended item instead of keeping the scroll position.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxl }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={query.isRefreshing}
      onRefresh={query.refreshQuery}
      onEndReached={query.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
  spinner: { padding: spacing.lg },
});
