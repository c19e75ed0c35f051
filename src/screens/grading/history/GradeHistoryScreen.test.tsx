import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import {
  buildGradeEntry,
  buildGradeFeedback,
  buildGrading,
  buildSheet,
  buildUnitGrades,
} from "@/testing/builders/grading";
import { renderGrading } from "@/testing/grading";
import { enterText, pressControl, refetchScreen } from "@/testing/renderApp";

const entry = buildGradeEntry({
  units: [buildUnitGrades({ score: 55 })],
  feedback: buildGradeFeedback(),
});
const sheet = buildSheet({ entry });
const historyEntry = {
  ...entry,
  student_name: "Ava Chen",
  class_name: sheet.class_name,
  graded_units: sheet.units,
  is_feedback_read: true,
  is_feedback_thanked: true,
};

beforeEach(async () => {
  mockOperation("listGradeEntries", { results: [historyEntry], next_cursor: null });
  await renderGrading(sheet);
  await pressControl("History");
});

test("the teacher sees that feedback was read and thanked", async () => {
  expect(await screen.findByText("Read and thanked")).toBeOnTheScreen();
});

test("an edit publishes only that student's entry", async () => {
  const requests = mockOperation("publishGrades", []);
  await pressControl(/^Edit Ava Chen/);
  await enterText("Score", "70");

  await pressControl("Publish");

  await screen.findByRole("heading", { name: "History" });
  expect(requests[0].body.entries).toMatchObject([
    { student_id: "ava", base_revision: "revision-1", units: [{ score: 70 }] },
  ]);
});

test("a published unit can be removed from its entry", async () => {
  const requests = mockOperation("publishGrades", []);
  await pressControl(/^Edit Ava Chen/);
  await pressControl("Remove 4. Loops");
  await pressControl("Remove");

  await pressControl("Publish");

  await screen.findByText("Published for Ava Chen");
  expect(requests[0].body.entries[0].units).toEqual([]);
});

test("Keep theirs loads a colleague's newer entry into the form", async () => {
  await pressControl(/^Edit Ava Chen/);
  await enterText("Score", "70");
  const newerEntry = { ...entry, revision: "revision-2", units: [buildUnitGrades({ score: 60 })] };
  mockOperation("getGrading", buildGrading(buildSheet({ entry: newerEntry })));
  mockOperation("publishGrades", buildErrorResponse(409));
  await pressControl("Publish");

  await pressControl("Keep theirs");

  expect(screen.getByLabelText("Score")).toHaveDisplayValue("60");
});

test("a confirmed deletion sends a blank entry with its revision", async () => {
  const requests = mockOperation("publishGrades", []);

  await pressControl(/^Delete Ava Chen/);
  await screen.findByText("Delete this entry?");
  await pressControl("Delete");

  await screen.findByText("Entry deleted");
  expect(requests[0].body.entries).toEqual([{ student_id: "ava", base_revision: "revision-1" }]);
});

test("a failed refetch keeps the input of an edit", async () => {
  await pressControl(/^Edit Ava Chen/);
  await enterText("Score", "70");
  mockOperation("getGrading", buildErrorResponse(500));

  await refetchScreen();

  expect(screen.getByLabelText("Score")).toHaveDisplayValue("70");
});
