import { useRef, useState } from "react";
import type { DefaultValues, FieldValues } from "react-hook-form";
import type { z } from "zod";

import { type ApiError, isEditConflictError } from "@/utils/apiError";
import {
  areValuesEqual,
  type Conflict,
  type ConflictOption,
  type MergeResult,
  type MergeRules,
  mergeValues,
} from "@/utils/merge";

import { type ApiForm, useApiForm } from "./forms";

interface EditFormOptions<Input extends FieldValues, Output, Saved> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The record that `defaultValues` show, or undefined if the form creates one. */
  record: Saved;
  /** Requests the record's current state from the server. */
  fetchRecord: NoInfer<(record: NonNullable<Saved>) => Promise<NonNullable<Saved>>>;
  getRecordValues: NoInfer<(record: NonNullable<Saved>) => Input>;
  mergeRules: NoInfer<MergeRules<Input>>;
  /** Sends `baseRecord.version` as `base_version`. It is called again after a merge. */
  onSubmit: (values: Output, baseRecord: NoInfer<Saved>) => Promise<unknown>;
}

export type EditForm<Input extends FieldValues, Output> = ApiForm<Input, Output> & {
  /** The fields for which the user must choose a value before the form is saved. */
  conflicts: Conflict<Input>[];
  /** Applies one option of each conflict, and submits the form. */
  resolveConflicts: (options: ConflictOption<Input>[]) => void;
  dismissConflicts: () => void;
};

interface PendingMerge<Input, Saved> extends MergeResult<Input> {
  latestRecord: Saved;
}

/**
 * A `useApiForm` for a record that several people can edit. If the server refuses the edit as
 * outdated, the form merges its input with the latest record and submits again.
 */
export function useEditForm<
  Input extends FieldValues,
  Output extends FieldValues,
  Saved extends { version: string } | undefined,
>({
  schema,
  defaultValues,
  record,
  fetchRecord,
  getRecordValues,
  mergeRules,
  onSubmit,
}: EditFormOptions<Input, Output, Saved>): EditForm<Input, Output> {
  const baseRecordRef = useRef(record);
  const [pendingMerge, setPendingMerge] = useState<PendingMerge<Input, Saved> | null>(null);
  const form: ApiForm<Input, Output> = useApiForm({ schema, defaultValues, onSubmit: saveValues });

  async function saveValues(values: Output): Promise<void> {
    const baseRecord = baseRecordRef.current;
    try {
      await onSubmit(values, baseRecord);
    } catch (error) {
      if (!baseRecord || !isEditConflictError(error)) {
        throw error;
      }
      await mergeAndSave(baseRecord, error);
    }
  }

  async function mergeAndSave(baseRecord: NonNullable<Saved>, conflictError: ApiError) {
    const latestRecord = await fetchRecord(baseRecord);
    // Resending an unchanged `base_version` would repeat the refusal without end.
    if (latestRecord.version === baseRecord.version) {
      throw conflictError;
    }
    const base = getRecordValues(baseRecord);
    const remote = getRecordValues(latestRecord);
    const merge = mergeValues({ base, local: form.getValues(), remote }, mergeRules);
    if (merge.conflicts.length > 0) {
      setPendingMerge({ ...merge, latestRecord });
      throw conflictError;
    }
    rebaseForm(latestRecord, merge.values);
    await form.handleSubmit(saveValues, () => Promise.reject(conflictError))();
  }

  function rebaseForm(latestRecord: Saved, values: Input) {
    baseRecordRef.current = latestRecord;
    if (!areValuesEqual(values, form.getValues())) {
      form.reset(values, { keepDefaultValues: true, keepFieldsRef: true });
    }
  }

  function resolveConflicts(options: ConflictOption<Input>[]) {
    if (pendingMerge === null) {
      return;
    }
    const values = { ...pendingMerge.values };
    options.forEach((option) => Object.assign(values, option.values));
    setPendingMerge(null);
    rebaseForm(pendingMerge.latestRecord, values);
    form.submitForm();
  }

  return {
    ...form,
    conflicts: pendingMerge?.conflicts ?? [],
    resolveConflicts,
    dismissConflicts: () => setPendingMerge(null),
  };
}
