import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import {
  buildGradeEntry,
  buildGradeFeedback,
  buildSheet,
  buildUnitGrades,
} from "@/testing/builders/grading";
import { renderGrading } from "@/testing/grading";
import {
  enterText,
  pressControl,
  openScreen,
  refetchScreen,
  restartApp,
} from "@/testing/renderApp";
import { waitForStoredDraftText } from "@/testing/storage";

const entry = buildGradeEntry({
  units: [buildUnitGrades({ score: 55 })],
  feedback: buildGradeFeedback(),
});
const sheet = buildSheet({ entry });
const historyEntry = {
  ...entry,
  student_name: "Ava Chen",
  class_name: sheet.class_name,
  graded_units: [{ id: "loops", number: 4, title: "Loops" }],
  is_feedback_read: true,
  is_feedback_thanked: true,
};

let adapters;

beforeEach(async () => {
  mockOperation("listGradeEntries", { results: [historyEntry], next_cursor: null });
  adapters = await renderGrading(sheet);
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

  await screen.findByText("Published for 1 student");
  expect(requests[0].body.entries[0].units).toEqual([]);
});

test("an edit persists after a restart", async () => {
  await pressControl(/^Edit Ava Chen/);
  await enterText("Comment", "Much better.");
  await waitForStoredDraftText("Much better.");

  await restartApp(adapters);
  await openScreen("GradeHistory", { classId: "python-a" });
  await pressControl(/^Edit Ava Chen/);

  expect(await screen.findByLabelText("Comment")).toHaveDisplayValue("Much better.");
});

test("correcting a published unit can move its results", async () => {
  const requests = mockOperation("publishGrades", []);
  await pressControl(/^Edit Ava Chen/);
  await pressControl(/^Unit:/);
  await pressControl(/5\. Lists/, "radio");

  await pressControl("Move results");
  await pressControl("Publish");

  await screen.findByText("Published for 1 student");
  expect(requests[0].body.entries[0].units).toMatchObject([{ unit_id: "lists", score: 55 }]);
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
