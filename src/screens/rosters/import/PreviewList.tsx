import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCardSegment } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { RosterRow, RosterRowStatus } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatNumber, joinDetails } from "@/utils/text";

import { PreviewRow } from "./PreviewRow";
import { isSelectable, isSelected, type RowChoices } from "./rowSelection";

const SECTIONS: { status: RosterRowStatus; title: MessageDescriptor }[] = [
  { status: "invalid", title: msg`Can’t be imported` },
  { status: "doubtful", title: msg`Tick if correct` },
  { status: "changed", title: msg`Changes` },
  { status: "skipped", title: msg`Not students` },
  { status: "archived", title: msg`Archived` },
  { status: "new", title: msg`New students` },
  { status: "existing", title: msg`Already here` },
];

interface Section {
  title: string;
  rows: RosterRow[];
}

/** An item without `row` is the section's heading. */
interface PreviewItem {
  section: Section;
  row?: RosterRow;
}

interface ChoiceProps {
  choices: RowChoices;
  disabled: boolean;
  onSelect: (rows: RosterRow[], isSelected: boolean) => void;
}

interface PreviewListProps extends ChoiceProps {
  rows: RosterRow[];
  header: ReactNode;
}

export function PreviewList({ rows, header, ...choiceProps }: PreviewListProps) {
  function renderItem({ item: { section, row } }: { item: PreviewItem }) {
    if (!row) {
      return <PreviewHeading section={section} {...choiceProps} />;
    }
    return (
      <ListCardSegment isFirst={row === section.rows[0]} isLast={row === section.rows.at(-1)}>
        <PreviewRow
          row={row}
          isSelected={isSelected(row, choiceProps.choices)}
          disabled={choiceProps.disabled}
          onSelect={(value) => choiceProps.onSelect([row], value)}
        />
      </ListCardSegment>
    );
  }

  return (
    <FlashList
      data={buildItems(rows)}
      keyExtractor={({ section, row }) => String(row?.number ?? section.title)}
      getItemType={({ row }) => (row ? "row" : "heading")}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      // A changed column reorders the rows, which must not scroll the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

function PreviewHeading({
  section,
  choices,
  disabled,
  onSelect,
}: ChoiceProps & { section: Section }) {
  const { title, rows } = section;
  const isAllSelected = rows.every((row) => isSelected(row, choices));
  const label = isAllSelected ? t`Untick all` : t`Tick all`;
  const button = rows.length > 1 && rows.every(isSelectable) && (
    <Button
      label={label}
      aria-label={`${label}: ${title}`}
      variant="text"
      isCompact
      disabled={disabled}
      onPress={() => onSelect(rows, !isAllSelected)}
    />
  );
  return (
    <View style={styles.heading}>
      <SectionHeading title={joinDetails(title, formatNumber(rows.length))} action={button} />
    </View>
  );
}

function buildItems(rows: RosterRow[]): PreviewItem[] {
  const orderedRows = [
    ...rows.filter((row) => row.warnings.length > 0),
    ...rows.filter((row) => row.warnings.length === 0),
  ];
  return SECTIONS.flatMap(({ status, title }) => {
    const section = { title: t(title), rows: orderedRows.filter((row) => row.status === status) };
    const rowItems = section.rows.map((row) => ({ section, row }));
    return rowItems.length > 0 ? [{ section }, ...rowItems] : [];
  });
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { gap: spacing.md },
  heading: { paddingVertical: spacing.md },
});
