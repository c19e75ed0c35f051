import type { Option } from "@/components/ui/Chip";
import type { RosterColumn, RosterColumnField } from "@/services/generated/api.schemas";

export const FIELD_OPTIONS: Option<RosterColumnField>[] = [
  { value: "name", label: "Name" },
  { value: "first_name", label: "First name" },
  { value: "last_name", label: "Last name" },
  { value: "birth_date", label: "Birth date" },
  { value: "school_level", label: "School level" },
  { value: "class", label: "Class" },
  { value: "course", label: "Own course" },
  { value: "weekdays", label: "Own days" },
  { value: "guardian_email", label: "Guardian e-mail" },
  { value: "contact_phone", label: "Contact’s phone" },
  { value: "contact_name", label: "Contact’s name" },
  { value: "contact_relation", label: "Contact’s relation" },
  { value: "ignored", label: "Not imported" },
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
  return columns[index]?.title || `Column ${index + 1}`;
}

export function getFieldLabel(field: RosterColumnField): string {
  return FIELD_OPTIONS.find((option) => option.value === field)?.label ?? "";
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
