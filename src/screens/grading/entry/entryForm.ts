import type { UseFormReturn } from "react-hook-form";

import type { EntryValues, ParsedEntry, SharedValues } from "@/drafts/schemas";
import type { GradingSheet, GradingStudent } from "@/services/generated/api.schemas";

export type EntryForm = UseFormReturn<EntryValues, unknown, ParsedEntry>;

export interface EntryFormProps {
  form: EntryForm;
  sheet: GradingSheet;
  student: GradingStudent;
  shared: SharedValues;
}
