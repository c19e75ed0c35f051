import { t } from "@lingui/core/macro";
import { useState } from "react";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { OptionRow } from "@/components/ui/OptionRow";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import type { RosterColumnField, RosterPreview } from "@/services/generated/api.schemas";

import { assignField, FIELD_OPTIONS, getColumnTitle, getFieldLabel } from "./columnFields";

interface ColumnsCardProps {
  preview: RosterPreview;
  disabled: boolean;
  onChange: (fields: RosterColumnField[]) => void;
}

export function ColumnsCard({ preview, disabled, onChange }: ColumnsCardProps) {
  const { columns } = preview;
  const [isExpanded, setIsExpanded] = useState(true);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const usedFields = columns.map((column) => column.field).filter((field) => field !== "ignored");

  function handleSelect(index: number, field: RosterColumnField) {
    setOpenIndex(null);
    onChange(assignField(columns, index, field));
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="table-column" />}
          title={t`Columns: ${{ usedCount: usedFields.length }} of ${{ columnCount: columns.length }} used`}
          description={
            isExpanded
              ? t`Tap a column to change its use.`
              : usedFields.map(getFieldLabel).join(", ")
          }
          trailing={
            <Icon
              name={isExpanded ? "chevron-up" : "chevron-down"}
              size={22}
              color="textSecondary"
            />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          columns.map(({ sample, field }, index) => (
            <ListRow
              key={index}
              title={getColumnTitle(columns, index)}
              description={sample || t`Empty`}
              badge={
                <Pill
                  label={getFieldLabel(field)}
                  tone={field === "ignored" ? "neutral" : "info"}
                />
              }
              trailing={<Icon name="pencil-outline" color="textSecondary" />}
              requiresConnection
              disabled={disabled}
              onPress={() => setOpenIndex(index)}
            />
          ))}
      </ListCard>
      {openIndex !== null && (
        <Sheet
          overline={getColumnTitle(columns, openIndex)}
          title={t`This column holds`}
          onClose={() => setOpenIndex(null)}
        >
          <ListCard>
            {FIELD_OPTIONS.map(({ value, label }) => (
              <OptionRow
                key={value}
                role="radio"
                label={t(label)}
                isSelected={value === columns[openIndex]?.field}
                onPress={() => handleSelect(openIndex, value)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
