import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { renderGrading } from "@/testing/grading";
import { enterText, pressControl } from "@/testing/renderApp";

const SCORE_MESSAGE = "Score must be 0–100.";

beforeEach(async () => {
  await renderGrading();
  await pressControl("Enter scores");
});

test("an entered score is shown on the student's row", async () => {
  await enterText("Score of Leo Kim", "92");
  await pressControl("Done");

  expect(await screen.findByText(/Score 92/)).toBeOnTheScreen();
});

test("each invalid score has its own message", async () => {
  await enterText("Score of Ava Chen", "101");
  await screen.findByText(SCORE_MESSAGE);

  await enterText("Score of Leo Kim", "102");

  await waitFor(() => expect(screen.getAllByText(SCORE_MESSAGE).length).toBe(2));
});

test("the Next key focuses the next student's score", async () => {
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

  await fireEventAsync(await screen.findByLabelText("Score of Ava Chen"), "submitEditing");

  const focusedLabels = focusInput.mock.contexts.map((input) => input.props["aria-label"]);
  expect(focusedLabels).toEqual(["Score of Leo Kim"]);
});

test("the Next key keeps the keyboard open", async () => {
  const input = await screen.findByLabelText("Score of Ava Chen");

  expect(input.props).toMatchObject({ returnKeyType: "next", submitBehavior: "submit" });
});

test("the return key of the last score closes the screen", async () => {
  await fireEventAsync(await screen.findByLabelText("Score of Leo Kim"), "submitEditing");

  await waitFor(() =>
    expect(screen.queryByRole("heading", { name: "Scores" })).not.toBeOnTheScreen(),
  );
});
