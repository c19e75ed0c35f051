import { screen, waitFor } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildGrading, buildPublishedSheet, buildUnitGrades } from "@/testing/builders/grading";
import { renderGrading } from "@/testing/grading";
import { enterText, pressControl, refetchScreen } from "@/testing/renderApp";

const COUNT_MESSAGE = "Correct cannot exceed attempts.";

beforeEach(async () => {
  await renderGrading();
  await pressControl(/^Ava Chen/);
});

test.each([
  { label: "Score", text: "101", expectedMessage: "Score must be 0–100." },
  { label: "Minutes", text: "601", expectedMessage: "Minutes must be 0–600." },
  { label: "Comment", text: "a".repeat(2001), expectedMessage: /^A comment needs 1–2,000/ },
])("an invalid $label is rejected inline", async ({ label, text, expectedMessage }) => {
  await enterText(label, text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("raising the attempts clears the error of correct", async () => {
  await pressControl("Add Countdown");
  await enterText("Attempts", "5");
  await enterText("Correct", "6");
  await screen.findByText(COUNT_MESSAGE);

  await enterText("Attempts", "6");

  await waitFor(() => expect(screen.queryByText(COUNT_MESSAGE)).not.toBeOnTheScreen());
});

test.each([
  ["", null],
  ["200", 200],
])("the XP text %j is sent as %j", async (text, expectedXp) => {
  const requests = mockOperation("publishGrades", []);
  await enterText("XP", text);
  await pressControl("Back");

  await pressControl("Publish for 2 students");

  await screen.findByText("Published for 2 students");
  expect(requests[0].body.entries[0].xp).toBe(expectedXp);
});

test("the unit picker shows each unit's status", async () => {
  await pressControl(/^Unit:/);

  expect(await screen.findByRole("radio", { name: /5\. Lists/ })).toHaveTextContent(/Not started/);
});

test("a colleague's score appears in the open form", async () => {
  await enterText("Comment", "Mine.");
  mockOperation(
    "getGrading",
    buildGrading(buildPublishedSheet({ units: [buildUnitGrades({ score: 80 })] })),
  );

  await refetchScreen();

  expect(await screen.findByDisplayValue("80")).toBeOnTheScreen();
});

test("a phrase chip appends to the typed text", async () => {
  await enterText("Strengths", "Careful debugging");

  await pressControl("Add Helps others");

  expect(screen.getByLabelText("Strengths")).toHaveDisplayValue("Careful debugging. Helps others");
});

test("input is kept when paging to the next student and back", async () => {
  await enterText("Score", "92");

  await pressControl("Next: Leo Kim");
  await enterText("Score", "55");
  await pressControl("Previous");

  expect(await screen.findByLabelText("Score")).toHaveDisplayValue("92");
});

test("removing the first of two units keeps the second", async () => {
  await enterText("Score", "92");
  await pressControl("Add Countdown");
  await pressControl("Add another unit");

  await pressControl("Remove 4. Loops");
  await pressControl("Remove");

  await screen.findByText("5. Lists · 1 of 2");
  expect(screen.getByLabelText("Score")).toHaveDisplayValue("");
  expect(screen.queryByLabelText("Attempts")).not.toBeOnTheScreen();
});
