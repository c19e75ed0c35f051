import { screen, waitFor } from "@testing-library/react-native";

import { renderGrading } from "@/testing/grading";
import { enterText, pressControl } from "@/testing/renderApp";

const SCORE_MESSAGE = "Score must be 0–100.";

beforeEach(async () => {
  await renderGrading();
  await pressControl("Enter scores");
});

test("an entered score is shown on the student's card", async () => {
  await enterText("Score of Leo Kim", "92");
  await pressControl("Done");

  expect(await screen.findByRole("button", { name: /Leo Kim/ })).toHaveTextContent(/Score 92/);
});

test("each invalid score has its own message", async () => {
  await enterText("Score of Ava Chen", "101");
  await screen.findByText(SCORE_MESSAGE);

  await enterText("Score of Leo Kim", "102");

  await waitFor(() => expect(screen.getAllByText(SCORE_MESSAGE)).toHaveLength(2));
});
