import {
  buildGradeEntry,
  buildGradeFeedback,
  buildSheet,
  buildTwoCourseSheet,
  buildUnitGrades,
} from "@/testing/builders/grading";

import { createDraft, listDraftRows, setScores, setSharedValues } from "./draft";

const entry = buildGradeEntry({
  minutes: 90,
  xp: 90,
  units: [buildUnitGrades({ unit_id: "lists", score: 80 })],
  feedback: buildGradeFeedback({ comment: "We made lists.", attitude: 4 }),
});
const publishedSheet = buildSheet({ entry }, { entry });

test("a new sheet prefills the minutes, but no score or attitude", () => {
  const sheet = buildSheet();

  const [row] = listDraftRows(createDraft(sheet), sheet);

  expect(row.values).toMatchObject({
    minutes: "120",
    units: [{ unit_id: "loops", score: "" }],
    feedback: { attitude: null },
  });
});

test("a shared status and problem reach only the students of the shared unit's course", () => {
  const sheet = buildTwoCourseSheet();
  const draft = createDraft(sheet);
  const shared = { ...draft.shared, status: "completed" as const, problems: [{ title: "Stars" }] };

  const rows = listDraftRows(setSharedValues(draft, sheet, shared), sheet);

  expect(rows.map((row) => row.values.units)).toMatchObject([
    [{ unit_id: "loops", status: "completed", problems: [{ title: "Stars" }] }],
    [{ unit_id: "layout", status: null, problems: [] }],
  ]);
});

test("a reopened sheet has nothing to publish", () => {
  const rows = listDraftRows(createDraft(publishedSheet), publishedSheet);

  expect(rows.map((row) => row.hasChanges)).toEqual([false, false]);
});

test("a reopened sheet shows what its students share", () => {
  expect(createDraft(publishedSheet).shared).toMatchObject({
    unitId: "lists",
    minutes: "90",
    comment: "We made lists.",
    attitude: 4,
  });
});

test("the comment of a single student never becomes shared", () => {
  expect(createDraft(buildSheet({ entry })).shared.comment).toBe("");
});

test("a student who was left out of a publish is not prefilled again", () => {
  const sheet = buildSheet({ entry });

  expect(listDraftRows(createDraft(sheet), sheet)[1].hasChanges).toBe(false);
});

test("correcting the shared comment edits every published entry that has it", () => {
  const draft = createDraft(publishedSheet);
  const shared = { ...draft.shared, comment: "We sorted lists." };

  const rows = listDraftRows(setSharedValues(draft, publishedSheet, shared), publishedSheet);

  expect(rows.map((row) => row.values.feedback.comment)).toEqual([
    "We sorted lists.",
    "We sorted lists.",
  ]);
});

test("a student who checks in after the draft started gets the shared values", () => {
  const earlySheet = buildSheet({}, { is_included: false });
  const draft = createDraft(earlySheet);
  const editedDraft = setSharedValues(draft, earlySheet, { ...draft.shared, minutes: "90" });

  const [, lateRow] = listDraftRows(editedDraft, buildSheet());

  expect(lateRow).toMatchObject({ isIncluded: true, values: { minutes: "90" } });
});

describe("after a colleague's edit", () => {
  const draft = createDraft(publishedSheet);
  const editedDraft = setScores(draft, listDraftRows(draft, publishedSheet), ["95", "80"]);
  const newerEntry = { ...entry, revision: "revision-2", minutes: 45 };
  const newerSheet = buildSheet({ entry: newerEntry }, { entry: newerEntry });
  const [editedRow, uneditedRow] = listDraftRows(editedDraft, newerSheet);

  test("an edited student keeps the draft and its base revision", () => {
    expect(editedRow).toMatchObject({ baseRevision: "revision-1", values: { minutes: "90" } });
  });

  test("an unedited student shows the newer entry", () => {
    expect(uneditedRow).toMatchObject({ hasChanges: false, values: { minutes: "45" } });
  });
});
