import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListCardSegment } from "@/components/ui/Card";
import type { RosterRow } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

import { PreviewRow } from "./PreviewRow";

export function PreviewList({ rows, header }: { rows: RosterRow[]; header: ReactNode }) {
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row.number)}
      renderItem={({ item, index }) => (
        <ListCardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          <PreviewRow row={item} />
        </ListCardSegment>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      // A changed choice reorders the rows, which must not scroll the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
