import { plural, t } from "@lingui/core/macro";

import { Banner } from "@/components/ui/Banner";
import { FilterChips } from "@/components/ui/FilterChips";
import type { RosterDraft } from "@/queries/rosterImport";
import type { RosterColumnField, RosterInput } from "@/services/generated/api.schemas";

import { ColumnsCard } from "./ColumnsCard";
import { DateOrderCard } from "./DateOrderCard";
import { EmailColumnCards } from "./EmailColumnCards";

interface RosterChoicesProps {
  draft: RosterDraft;
  disabled: boolean;
  onChange: (input: RosterInput) => void;
}

/** The choices that decide how a roster is read: its sheet, columns and date order. */
export function RosterChoices({ draft, disabled, onChange }: RosterChoicesProps) {
  const { input, preview } = draft;
  const sheetCount = preview.sheet_names.length;

  function changeFields(fields: RosterColumnField[]) {
    onChange({ ...input, column_fields: fields });
  }

  return (
    <>
      {sheetCount > 1 && (
        <>
          <Banner
            tone="info"
            icon="table-multiple"
            message={plural(sheetCount, {
              one: "This workbook has # sheet. Import one at a time.",
              other: "This workbook has # sheets. Import one at a time.",
            })}
          />
          <FilterChips
            aria-label={t`Sheet`}
            options={preview.sheet_names.map((name) => ({ value: name, label: name }))}
            value={preview.sheet_name}
            onChange={(sheetName) => onChange({ file: input.file, sheet_name: sheetName })}
          />
        </>
      )}
      {preview.is_encoding_uncertain && (
        <Banner
          tone="warning"
          icon="alphabetical-variant"
          message={t`Check the names: this file isn’t Unicode. If any look wrong, use Save As in your spreadsheet, choose “CSV UTF-8” and load it again.`}
        />
      )}
      {!preview.has_required_columns && (
        <Banner
          tone="warning"
          icon="table-question"
          message={t`Tap the columns that hold the name and the birth date.`}
        />
      )}
      {preview.ambiguous_date && (
        <DateOrderCard
          ambiguousDate={preview.ambiguous_date}
          value={input.date_order}
          disabled={disabled}
          onChange={(order) => onChange({ ...input, date_order: order })}
        />
      )}
      <EmailColumnCards columns={preview.columns} disabled={disabled} onChange={changeFields} />
      <ColumnsCard
        key={preview.sheet_name}
        preview={preview}
        disabled={disabled}
        onChange={changeFields}
      />
    </>
  );
}
