import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import type { RosterColumn, RosterColumnField } from "@/services/generated/api.schemas";

export const FIELD_OPTIONS: { value: RosterColumnField; label: MessageDescriptor }[] = [
  { value: "name", label: msg`Name` },
  { value: "first_name", label: msg`First name` },
  { value: "last_name", label: msg`Last name` },
  { value: "birth_date", label: msg`Birth date` },
  { value: "school_level", label: msg`School level` },
  { value: "class", label: msg`Class` },
  { value: "course", label: msg`Own course` },
  { value: "weekdays", label: msg`Own days` },
  { value: "guardian_email", label: msg`Guardian e-mail` },
  { value: "contact_phone", label: msg`Contact’s phone` },
  { value: "contact_name", label: msg`Contact’s name` },
  { value: "contact_relation", label: msg`Contact’s relation` },
  { value: "ignored", label: msg`Not imported` },
];

const REPEATABLE_FIELDS: RosterColumnField[] = [
  "class",
  "course",
  "weekdays",
  "guardian_email",
  "contact_phone",
  "contact_name",
  "contact_relation",
  "ignored",
];

export function getColumnTitle(columns: RosterColumn[], index: number): string {
  return columns[index]?.title || t`Column ${{ columnNumber: index + 1 }}`;
}

export function getFieldLabel(field: RosterColumnField): string {
  const option = FIELD_OPTIONS.find(({ value }) => value === field);
  return option ? t(option.label) : "";
}

/**
 * Returns each column's field. A field that is not repeatable is unassigned from its old column.
 */
export function assignField(
  columns: RosterColumn[],
  columnIndex: number,
  field: RosterColumnField,
): RosterColumnField[] {
  return columns.map((column, index) => {
    if (index === columnIndex) {
      return field;
    }
    return column.field === field && !REPEATABLE_FIELDS.includes(field) ? "ignored" : column.field;
  });
}
