import { screen, waitFor } from "@testing-library/react-native";

import { renderGrading } from "@/testing/grading";
import { enterText, pressControl } from "@/testing/renderApp";

const COUNT_MESSAGE = "Correct cannot exceed attempts.";

beforeEach(async () => {
  await renderGrading();
  await pressControl(/Ava Chen/);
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

  await waitFor(() => expect(screen.queryByText(COUNT_MESSAGE)).toBeNull());
});

test("XP follows the unit status", async () => {
  await pressControl("Completed", "radio");

  expect(screen.getByLabelText("XP")).toHaveDisplayValue("170");
});

test("edited XP no longer follows the minutes", async () => {
  await enterText("XP", "200");

  await enterText("Minutes", "90");

  expect(screen.getByLabelText("XP")).toHaveDisplayValue("200");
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
  expect(screen.queryByLabelText("Attempts")).toBeNull();
});
