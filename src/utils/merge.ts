/** The three inputs of a merge, as form values. */
export interface MergeInputs<Values> {
  /** The saved record on which the edit is based. */
  base: Values;
  /** What the user has entered. */
  local: Values;
  /** The record as it is saved now. */
  remote: Values;
}

/** Form fields that share one `ComparedField` object are compared and chosen together. */
export interface ComparedField<Values> {
  label: string;
  /** Returns the text that a conflict shows. Values with the same text count as equal. */
  formatValue: (values: Values) => string;
}

/**
 * A rule for every form field. A function combines both sides and never conflicts. Null keeps the
 * local value, for a field that is not an editable part of the record.
 */
export type MergeRules<Values> = Record<keyof Values, MergeRule<Values>>;

type MergeRule<Values> =
  ComparedField<Values> | ((inputs: MergeInputs<Values>) => Partial<Values>) | null;

export interface ConflictOption<Values> {
  text: string;
  values: Partial<Values>;
}

export interface Conflict<Values> {
  label: string;
  local: ConflictOption<Values>;
  remote: ConflictOption<Values>;
}

export interface MergeResult<Values> {
  /** A field that is in conflict has its local value. */
  values: Values;
  conflicts: Conflict<Values>[];
}

/** A three-way merge: keeps the changes of both sides, and lists those that exclude each other. */
export function mergeValues<Values extends object>(
  inputs: MergeInputs<Values>,
  rules: MergeRules<Values>,
): MergeResult<Values> {
  const values = { ...inputs.local };
  const conflicts: Conflict<Values>[] = [];
  for (const rule of new Set(Object.values<MergeRule<Values>>(rules))) {
    if (typeof rule === "function") {
      Object.assign(values, rule(inputs));
    } else if (rule !== null) {
      const [candidate, remoteCandidate] = listCandidates(rule, inputs);
      const option = buildOption(rule, rules, candidate);
      if (remoteCandidate === undefined) {
        Object.assign(values, option.values);
      } else {
        const remoteOption = buildOption(rule, rules, remoteCandidate);
        conflicts.push({ label: rule.label, local: option, remote: remoteOption });
      }
    }
  }
  return { values, conflicts };
}

/** Applies the additions and removals of both sides to a list. */
export function mergeLists<Item extends { id: string }>({
  base,
  local,
  remote,
}: MergeInputs<Item[]>): Item[] {
  const keptItems = remote.filter((item) => includesId(local, item) || !includesId(base, item));
  const addedItems = local.filter((item) => !includesId(base, item) && !includesId(remote, item));
  return [...keptItems, ...addedItems];
}

export function areValuesEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the merged values of `field`, or a local and a remote candidate if it is in conflict. */
function listCandidates<Values extends object>(
  { formatValue }: ComparedField<Values>,
  { base, local, remote }: MergeInputs<Values>,
): [Values, Values?] {
  const localText = formatValue(local);
  const remoteText = formatValue(remote);
  if (localText === formatValue(base)) {
    return [remote];
  }
  if (remoteText === formatValue(base) || remoteText === localText) {
    return [local];
  }
  const localCandidate = { ...remote, ...getChanges(base, local) };
  const remoteCandidate = { ...local, ...getChanges(base, remote) };
  const mergedText = formatValue(localCandidate);
  if (mergedText !== formatValue(remoteCandidate)) {
    return [localCandidate, remoteCandidate];
  }
  // One side's change can void the other's, as the status Absent voids a new departure time.
  const isChangeLost = mergedText === localText || mergedText === remoteText;
  return isChangeLost ? [local, remote] : [localCandidate];
}

function getChanges<Values extends object>(base: Values, values: Values): Partial<Values> {
  return pickFields(values, (name) => !areValuesEqual(values[name], base[name]));
}

function buildOption<Values extends object>(
  field: ComparedField<Values>,
  rules: MergeRules<Values>,
  values: Values,
): ConflictOption<Values> {
  return {
    text: field.formatValue(values),
    values: pickFields(values, (name) => rules[name] === field),
  };
}

function pickFields<Values extends object>(
  values: Values,
  isIncluded: (name: keyof Values) => boolean,
): Partial<Values> {
  const pickedValues: Partial<Values> = {};
  for (const name in values) {
    if (isIncluded(name)) {
      pickedValues[name] = values[name];
    }
  }
  return pickedValues;
}

function includesId(items: { id: string }[], { id }: { id: string }): boolean {
  return items.some((item) => item.id === id);
}
