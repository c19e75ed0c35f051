import { buildGradeEntry, buildGradingStudent, buildUnitGrades } from "@/testing/builders/grading";

import { buildEntryInput, hasUnpublishedChanges, isEditOutdated } from "./entryInput";
import { buildEntryValues, moveUnitToFront } from "./entryValues";

function getXpAfterMinutesEdit(publishedXp: number | null) {
  const student = buildGradingStudent({
    entry: buildGradeEntry({ minutes: 120, xp: publishedXp }),
  });
  const values = { ...buildEntryValues(student, null), minutes: "90" };
  return buildEntryInput({ student, baseRevision: null, values }).xp;
}

test("blank fields are sent as null", () => {
  const student = buildGradingStudent();
  const values = buildEntryValues(student, "loops");

  expect(buildEntryInput({ student, baseRevision: null, values })).toMatchObject({
    minutes: null,
    xp: null,
    units: [{ status: null, score: null }],
    feedback: null,
  });
});

test("published XP that was prefilled follows an edit", () => {
  expect(getXpAfterMinutesEdit(120)).toBe(90);
});

test.each([500, null])("published XP of %j that the teacher chose persists after an edit", (xp) => {
  expect(getXpAfterMinutesEdit(xp)).toBe(xp);
});

test("a blank unit is not a change", () => {
  const entry = buildGradeEntry({ units: [buildUnitGrades({ score: 80 })] });
  const student = buildGradingStudent({ entry });
  const values = buildEntryValues(student, null);
  const units = moveUnitToFront(values.units, "lists");

  expect(hasUnpublishedChanges({ ...values, units }, student)).toBe(false);
});

describe("an edit that started before anything was published", () => {
  const student = buildGradingStudent({ entry: buildGradeEntry({ publish_id: "publish-1" }) });

  test("is outdated by another publish", () => {
    expect(isEditOutdated({ student, baseRevision: null }, "publish-2")).toBe(true);
  });

  test("is not outdated by its own publish", () => {
    expect(isEditOutdated({ student, baseRevision: null }, "publish-1")).toBe(false);
  });
});

test("an edit of an entry that was deleted is outdated", () => {
  const edit = { student: buildGradingStudent(), baseRevision: "revision-1" };

  expect(isEditOutdated(edit, "publish-1")).toBe(true);
});
