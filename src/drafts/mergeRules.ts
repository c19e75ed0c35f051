import { t } from "@lingui/core/macro";

import type { UnitLabel } from "@/services/generated/api.schemas";
import {
  areValuesEqual,
  type ConflictOption,
  type MergeInputs,
  type MergeResult,
  type MergeRules,
  mergeValues,
} from "@/utils/merge";
import { joinDetails } from "@/utils/text";
import { findUnitLabel, getUnitStatusLabel } from "@/utils/units";

import type { EntryValues, SharedValues, UnitValues } from "./schemas";
import { hasCounts } from "./unitValues";

const DELETED_ENTRY_VALUES: Partial<EntryValues> = {};

export function mergeSharedValues(inputs: MergeInputs<SharedValues>, labels: UnitLabel[]) {
  return mergeValues(inputs, {
    unit_id: {
      label: t`Unit`,
      formatValue: ({ unit_id }) => findUnitLabel(labels, unit_id) ?? t`Own unit`,
    },
    status: createStatusRule(),
    ...createSharedTextRules(),
    problems: {
      label: t`Problems`,
      formatValue: ({ problems }) =>
        problems.map((item) => `${item.title} (${findUnitLabel(labels, item.unit_id)})`).join(", "),
    },
  });
}

export function mergeEntryValues(inputs: MergeInputs<EntryValues>, labels: UnitLabel[]) {
  // Each side first takes the other's changes within a unit, so choosing a side loses none of them.
  const local = mergeUnits(inputs);
  const remote = mergeUnits({ base: inputs.base, local: inputs.remote, remote: inputs.local });
  const rules: MergeRules<EntryValues> = {
    units: {
      label: t`Unit results`,
      formatValue: ({ units }) => units.map((unit) => formatUnit(unit, labels)).join("\n"),
    },
    isUnitShared: { label: t`Unit`, formatValue: ({ isUnitShared }) => String(isUnitShared) },
    ...createSharedTextRules(),
    xp: createTextRule("xp", t`XP`),
    strengths: createTextRule("strengths", t`Strengths`),
    improvements: createTextRule("improvements", t`To improve`),
    done_homework_ids: {
      label: t`Last homework`,
      formatValue: ({ done_homework_ids }) =>
        t`${{ homeworkCount: done_homework_ids.length }} done`,
    },
  };
  return mergeValues({ base: inputs.base, local, remote }, rules);
}

/** Any unpublished input conflicts with a colleague's deletion of the entry. */
export function mergeDeletedEntry({
  base,
  local,
}: MergeInputs<EntryValues>): MergeResult<EntryValues> {
  const conflict = {
    label: t`Entry`,
    local: { text: local.comment || t`The entry with your changes`, values: local },
    remote: { text: t`Deleted. The student stays left out.`, values: DELETED_ENTRY_VALUES },
  };
  return { values: local, conflicts: areValuesEqual(base, local) ? [] : [conflict] };
}

export function isDeletionOption({ values }: ConflictOption<EntryValues>): boolean {
  return values === DELETED_ENTRY_VALUES;
}

function mergeUnits(inputs: MergeInputs<EntryValues>): EntryValues {
  const statusRule = createStatusRule();
  const rules: MergeRules<UnitValues> = {
    unit_id: null,
    status: statusRule,
    is_status_class_wide: statusRule,
    score: createTextRule("score", t`Score`),
    problems: { label: t`Problems`, formatValue: formatProblems },
  };
  const units = inputs.local.units.map((local) => {
    const base = inputs.base.units.find((unit) => unit.unit_id === local.unit_id);
    const remote = inputs.remote.units.find((unit) => unit.unit_id === local.unit_id);
    return base && remote ? mergeValues({ base, local, remote }, rules).values : local;
  });
  return { ...inputs.local, units };
}

function createSharedTextRules() {
  return {
    minutes: createTextRule("minutes", t({ message: "Minutes", context: "study time" })),
    comment: createTextRule("comment", t`Comment`),
    attitude: createTextRule("attitude", t`Attitude`),
    homework: createTextRule("homework", t`Homework`),
  };
}

function createStatusRule() {
  return { label: t`Unit status`, formatValue: formatStatus };
}

function createTextRule<Name extends string>(name: Name, label: string) {
  const formatValue = (values: Record<Name, string | null>) => values[name] ?? t`As for everyone`;
  return { label, formatValue };
}

function formatStatus({ status }: Pick<UnitValues, "status">): string {
  return status === null ? "" : getUnitStatusLabel(status);
}

function formatProblems({ problems }: UnitValues): string {
  return problems
    .filter(hasCounts)
    .map(({ title, attempts, correct }) => t`${title}: ${correct} of ${attempts}`)
    .join(", ");
}

function formatUnit(unit: UnitValues, labels: UnitLabel[]): string {
  const label = findUnitLabel(labels, unit.unit_id);
  const score = unit.score && t`Score ${{ score: unit.score }}`;
  return joinDetails(label, formatStatus(unit), score, formatProblems(unit));
}
