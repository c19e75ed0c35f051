import { t } from "@lingui/core/macro";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { OptionRow } from "@/components/ui/OptionRow";
import type { RosterColumn, RosterColumnField } from "@/services/generated/api.schemas";

import { assignField, getColumnTitle } from "./columnFields";

interface EmailColumnCardsProps {
  columns: RosterColumn[];
  disabled: boolean;
  onChange: (fields: RosterColumnField[]) => void;
}

/** Asks about each column of e-mail addresses whose title does not say whose they are. */
export function EmailColumnCards({ columns, disabled, onChange }: EmailColumnCardsProps) {
  return columns.map((column, index) => {
    if (!column.has_unattributed_emails) {
      return null;
    }
    const isConfirmed = column.field === "guardian_email";
    return (
      <ListCard key={index}>
        <ListRow
          leading={
            <IconTile icon="email-alert-outline" tone={isConfirmed ? "accent" : "warning"} />
          }
          title={t`Whose addresses are in “${{ columnTitle: getColumnTitle(columns, index) }}”?`}
          description={t`An invitation lets its reader give consent, so it must not go to a student.`}
        />
        <OptionRow
          role="checkbox"
          label={t`They belong to guardians`}
          isSelected={isConfirmed}
          requiresConnection
          disabled={disabled}
          onPress={() =>
            onChange(assignField(columns, index, isConfirmed ? "ignored" : "guardian_email"))
          }
        />
      </ListCard>
    );
  });
}
