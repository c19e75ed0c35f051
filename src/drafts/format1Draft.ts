import { readOwnValues, readSharedValues } from "./entryValues";
import type { EntryResults, EntryValues, SharedValues } from "./schemas";
import type { GradingState, StoredDraft } from "./store";

interface Format1Values extends Pick<EntryResults, "units" | "minutes" | "xp"> {
  isXpEdited: boolean;
  feedback: { comment: string; attitude: number | null; strengths: string; improvements: string };
}
type Format1Student = { baseRevision: string | null; values: Format1Values; isIncluded?: boolean };
interface Format1Shared extends Pick<SharedValues, "status" | "minutes" | "comment"> {
  unitId: string | null;
  attitude: number | null;
  problems: { title: string }[];
}
interface Format1Draft extends Omit<StoredDraft, "shared" | "students"> {
  draft: { shared: Format1Shared; students: Record<string, Format1Student> };
}
export type Format1State = Pick<GradingState, "selection"> & { drafts: Format1Draft[] };

/** Storage format 1 has a copy of the shared values in each student's. */
export function convertFormat1Draft({ draft: input, ...metadata }: Format1Draft): StoredDraft {
  const { unitId: unit_id, minutes, problems: titles, ...fields } = input.shared;
  const problems = unit_id === null ? [] : titles.map(({ title }) => ({ unit_id, title }));
  const values = { ...readSharedValues({ ...fields, unit_id, problems }), minutes };
  const shared = { baseVersion: null, base: readSharedValues({}), values };
  const draft: StoredDraft = { ...metadata, shared, students: {} };
  for (const [id, student] of Object.entries(input.students)) {
    // In format 1, leaving out a student kept their published entry.
    if (student.isIncluded !== false || student.baseRevision === null) {
      draft.students[id] = {
        baseVersion: student.baseRevision,
        base: readOwnValues(null, null),
        values: convertValues(student.values, values),
        isIncluded: student.isIncluded,
      };
    }
  }
  return draft;
}

function convertValues(values: Format1Values, shared: SharedValues): EntryValues {
  const { units, minutes, xp, isXpEdited, feedback } = values;
  const getOwnText = (text: string, sharedText: string) => (text === sharedText ? null : text);
  return {
    ...feedback,
    units,
    isUnitShared: units[0]?.unit_id === shared.unit_id,
    minutes: getOwnText(minutes, shared.minutes),
    xp: isXpEdited ? xp || "0" : "",
    comment: getOwnText(feedback.comment, shared.comment),
    attitude: getOwnText(String(feedback.attitude ?? ""), shared.attitude),
    homework: null,
    done_homework_ids: [],
  };
}
