import { screen } from "@testing-library/react-native";

import type { CourseResults, UnitResult } from "@/services/generated/api.schemas";
import { mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildCourseResults, buildUnitResult } from "@/testing/builders/progress";
import { pressControl, renderApp } from "@/testing/renderApp";

const MAZE = { title: "Maze", attempts: 3, correct: 2, accuracy: 66, is_solved: true };

async function renderResults(...courses: CourseResults[]) {
  mockOperation("listResults", courses);
  const adapters = await renderApp(buildParentAccount());
  await pressControl("Results", "tab");
  return adapters;
}

function renderUnitResult(overrides: Partial<UnitResult>) {
  return renderResults(buildCourseResults({ unit_results: [buildUnitResult(overrides)] }));
}

test("a weak unit opens its practice material", async () => {
  const { viewer } = await renderUnitResult({
    weak_reason: "low_score",
    practice_url: "https://example.com/loops",
  });

  await pressControl("Open practice material");

  expect(viewer.openUrl).toHaveBeenCalledWith("https://example.com/loops");
});

test("the button names the previous unit if it opens that unit's material", async () => {
  await renderUnitResult({
    weak_reason: "low_score",
    practice_url: "https://example.com/conditions",
    practice_unit: { id: "conditions", number: 3, title: "Conditions" },
  });

  expect(await screen.findByText("Open material for 3. Conditions")).toBeOnTheScreen();
});

test("a weak unit without material refers to the teacher", async () => {
  await renderUnitResult({ weak_reason: "low_score", practice_url: null });

  expect(await screen.findByText("Ask the teacher for practice material")).toBeOnTheScreen();
});

test("a unit without attempts has a dash for its accuracy", async () => {
  await renderUnitResult({ score: 0, accuracy: null });

  expect(await screen.findByLabelText("4. Loops: score 0, accuracy —")).toBeOnTheScreen();
});

test("choosing a course shows its totals", async () => {
  await renderResults(
    buildCourseResults(),
    buildCourseResults({ id: "web", title: "Web", average_score: 91 }),
  );

  await pressControl("Web", "radio");

  expect(screen.getByLabelText("Average score: 91")).toBeOnTheScreen();
});

test("See all lists the solved problems of the course", async () => {
  mockOperation("listSolvedProblems", [{ unit_id: "unit-4", unit_title: "Loops", problem: MAZE }]);
  await renderResults(buildCourseResults({ solved_count: 11 }));

  await pressControl("See all 11 problems");

  expect(await screen.findByText("Loops · 2 of 3 correct")).toBeOnTheScreen();
});

test("a unit opens Unit Detail with its problems", async () => {
  mockOperation("getUnitDetail", {
    student_name: "Mina Park",
    course_title: "Python Beginner",
    material_url: null,
    status: "completed",
    result: buildUnitResult(),
    attempt_count: 3,
    problems: [MAZE],
    scores: [],
  });
  await renderResults(buildCourseResults());

  await pressControl(/^4\. Loops/);

  expect(await screen.findByText("2 of 3 correct")).toBeOnTheScreen();
});
