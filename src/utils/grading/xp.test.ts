import { buildGradingStudent } from "@/testing/builders/grading";

import { buildBlankUnit, buildEntryValues } from "./entryValues";
import type { UnitValues } from "./schemas";
import { calculateXp } from "./xp";

const student = buildGradingStudent();

function buildValues(minutes: string, unit: Partial<UnitValues> = {}) {
  const units = [{ ...buildBlankUnit("loops"), ...unit }];
  return { ...buildEntryValues(student, null), minutes, units };
}

function buildProblem(title: string, correct: string) {
  return { title, attempts: "5", correct };
}

test("XP is minutes, 10 per solved problem and 50 per completed unit", () => {
  const problems = [buildProblem("Countdown", "3"), buildProblem("FizzBuzz", "1")];

  expect(calculateXp(buildValues("120", { status: "completed", problems }), student)).toBe(190);
});

test("a problem without a correct attempt earns nothing", () => {
  const values = buildValues("120", { problems: [buildProblem("Countdown", "0")] });

  expect(calculateXp(values, student)).toBe(120);
});

test("a problem that is listed twice earns XP once", () => {
  const problems = [buildProblem("Countdown", "1"), buildProblem(" countdown", "1")];

  expect(calculateXp(buildValues("", { problems }), student)).toBe(10);
});

test("a unit that was already completed earns nothing", () => {
  const advancedStudent = buildGradingStudent({ prior_statuses: { loops: "completed" } });

  expect(calculateXp(buildValues("120", { status: "completed" }), advancedStudent)).toBe(120);
});

test("XP is blank when nothing earns any", () => {
  expect(calculateXp(buildValues("", { score: "80" }), student)).toBeNull();
});
