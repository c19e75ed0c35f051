import { buildGradeEntry, buildGradingStudent, buildUnitGrades } from "@/testing/builders/grading";

import { buildBlankProblem, buildBlankUnit, buildEntryValues, setScore } from "./entryValues";
import type { EntryValues, SharedValues, UnitValues } from "./schemas";
import { applySharedChange, BLANK_SHARED_VALUES } from "./sharedChanges";
import { getEffectiveStatus } from "./unitStatus";

const previous = { ...BLANK_SHARED_VALUES, unitId: "loops", problems: [{ title: "Countdown" }] };
const blankValues = buildEntryValues(buildGradingStudent(), "loops");

function applyEdit(
  values: EntryValues,
  edit: Partial<SharedValues>,
  student = buildGradingStudent(),
) {
  return applySharedChange(values, student, { previous, next: { ...previous, ...edit } });
}

function buildValuesWithUnit(unit: Partial<UnitValues>) {
  return { ...blankValues, units: [{ ...buildBlankUnit("loops"), ...unit }] };
}

test("shared minutes reach a student without own minutes", () => {
  expect(applyEdit(blankValues, { minutes: "90" }).minutes).toBe("90");
});

test("a student's own minutes are kept", () => {
  expect(applyEdit({ ...blankValues, minutes: "45" }, { minutes: "90" }).minutes).toBe("45");
});

test("a student's own comment is kept", () => {
  const values = { ...blankValues, feedback: { ...blankValues.feedback, comment: "Own" } };

  expect(applyEdit(values, { comment: "Shared" }).feedback.comment).toBe("Own");
});

test("a student's own status is kept", () => {
  const values = buildValuesWithUnit({ status: "in_progress" });

  expect(applyEdit(values, { status: "completed" }).units[0].status).toBe("in_progress");
});

test("a shared status does not lower an earlier status", () => {
  const student = buildGradingStudent({ prior_statuses: { loops: "completed" } });

  const { units } = applyEdit(blankValues, { status: "in_progress" }, student);

  expect(getEffectiveStatus(units[0], student)).toBe("completed");
});

test("unpublished input moves to the new shared unit", () => {
  const { units } = applyEdit(setScore(blankValues, "80"), { unitId: "lists" });

  expect(units).toMatchObject([{ unit_id: "lists", score: "80" }]);
});

test("published results stay with their unit", () => {
  const entry = buildGradeEntry({ units: [buildUnitGrades({ score: 80 })] });
  const student = buildGradingStudent({ entry });

  const { units } = applyEdit(buildEntryValues(student, null), { unitId: "lists" }, student);

  expect(units).toMatchObject([
    { unit_id: "lists", score: "" },
    { unit_id: "loops", score: "80" },
  ]);
});

test("a student's own unit is kept", () => {
  const values = buildValuesWithUnit({ unit_id: "variables" });

  expect(applyEdit(values, { unitId: "lists", status: "completed" })).toEqual(values);
});

test("a removed shared problem is removed where it has no attempts", () => {
  const values = buildValuesWithUnit({ problems: [buildBlankProblem("Countdown")] });

  expect(applyEdit(values, { problems: [] }).units[0].problems).toEqual([]);
});

test("a removed shared problem is kept where it has attempts", () => {
  const problems = [{ title: "Countdown", attempts: "3", correct: "2" }];

  const { units } = applyEdit(buildValuesWithUnit({ problems }), { problems: [] });

  expect(units[0].problems).toEqual(problems);
});
