import type { Draft } from "./draft";
import { readOwnValues, readSharedValues } from "./entryValues";
import type { EntryValues, SharedValues, UnitValues } from "./schemas";

interface Format1Values {
  units: UnitValues[];
  minutes: string;
  xp: string;
  isXpEdited: boolean;
  feedback: { comment: string; attitude: number | null; strengths: string; improvements: string };
}

/** A draft of storage format 1, which has a copy of the shared values in each student's. */
export interface Format1Draft {
  shared: Pick<SharedValues, "status" | "minutes" | "comment"> & {
    unitId: string | null;
    attitude: number | null;
    problems: { title: string }[];
  };
  students: Record<
    string,
    { baseRevision: string | null; values: Format1Values; isIncluded?: boolean }
  >;
}

export function convertFormat1Draft({ shared, students }: Format1Draft): Draft {
  const { unitId: unit_id, status, minutes, comment, attitude } = shared;
  const problems = unit_id === null ? [] : shared.problems.map(({ title }) => ({ unit_id, title }));
  const values = { ...readSharedValues({ unit_id, status, comment, attitude, problems }), minutes };
  const draft: Draft = {
    shared: { baseVersion: null, base: readSharedValues({}), values },
    students: {},
  };
  for (const [id, student] of Object.entries(students)) {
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

function convertValues(
  { units, minutes, xp, isXpEdited, feedback }: Format1Values,
  shared: SharedValues,
): EntryValues {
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
