import type { UnitLabel } from "@/services/generated/api.schemas";

import {
  areValuesEqual,
  type MergeInputs,
  type MergeResult,
  type MergeRules,
  mergeValues,
} from "@/utils/merge";
import { joinDetails } from "@/utils/text";
import { findUnitLabel, UNIT_STATUS_LABELS } from "@/utils/units";
import type { EntryValues, SharedValues, UnitValues } from "./schemas";
import { hasCounts } from "./unitValues";

export const DELETED_ENTRY_TEXT = "Deleted. The student stays left out.";

const SHARED_TEXT_RULES = {
  minutes: createTextRule("minutes", "Minutes"),
  comment: createTextRule("comment", "Comment"),
  attitude: createTextRule("attitude", "Attitude"),
  homework: createTextRule("homework", "Homework"),
};
const STATUS_RULE = { label: "Unit status", formatValue: formatStatus };
const UNIT_RULES: MergeRules<UnitValues> = {
  unit_id: null,
  status: STATUS_RULE,
  is_status_class_wide: STATUS_RULE,
  score: createTextRule("score", "Score"),
  problems: { label: "Problems", formatValue: formatProblems },
};

export function mergeSharedValues(inputs: MergeInputs<SharedValues>, labels: UnitLabel[]) {
  return mergeValues(inputs, {
    unit_id: {
      label: "Unit",
      formatValue: ({ unit_id }) => findUnitLabel(labels, unit_id) ?? "Own unit",
    },
    status: STATUS_RULE,
    ...SHARED_TEXT_RULES,
    problems: {
      label: "Problems",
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
      label: "Unit results",
      formatValue: ({ units }) => units.map((unit) => formatUnit(unit, labels)).join("\n"),
    },
    isUnitShared: { label: "Unit", formatValue: ({ isUnitShared }) => String(isUnitShared) },
    ...SHARED_TEXT_RULES,
    xp: createTextRule("xp", "XP"),
    strengths: createTextRule("strengths", "Strengths"),
    improvements: createTextRule("improvements", "To improve"),
    done_homework_ids: {
      label: "Last homework",
      formatValue: ({ done_homework_ids }) => `${done_homework_ids.length} done`,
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
    label: "Entry",
    local: { text: local.comment || "The entry with your changes", values: local },
    remote: { text: DELETED_ENTRY_TEXT, values: {} },
  };
  return { values: local, conflicts: areValuesEqual(base, local) ? [] : [conflict] };
}

function mergeUnits(inputs: MergeInputs<EntryValues>): EntryValues {
  const units = inputs.local.units.map((local) => {
    const base = inputs.base.units.find((unit) => unit.unit_id === local.unit_id);
    const remote = inputs.remote.units.find((unit) => unit.unit_id === local.unit_id);
    return base && remote ? mergeValues({ base, local, remote }, UNIT_RULES).values : local;
  });
  return { ...inputs.local, units };
}

function createTextRule<Name extends string>(name: Name, label: string) {
  const formatValue = (values: Record<Name, string | null>) => values[name] ?? "As for everyone";
  return { label, formatValue };
}

function formatStatus({ status }: Pick<UnitValues, "status">): string {
  return status === null ? "" : UNIT_STATUS_LABELS[status];
}

function formatProblems({ problems }: UnitValues): string {
  return problems
    .filter(hasCounts)
    .map(({ title, attempts, correct }) => `${title}: ${correct} of ${attempts}`)
    .join(", ");
}

function formatUnit(unit: UnitValues, labels: UnitLabel[]): string {
  const label = findUnitLabel(labels, unit.unit_id);
  const score = unit.score && `Score ${unit.score}`;
  return joinDetails(label, formatStatus(unit), score, formatProblems(unit));
}
