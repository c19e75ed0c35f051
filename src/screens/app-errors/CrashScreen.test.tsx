import { screen, waitFor } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildGrading } from "@/testing/builders/grading";
import { DRAFT_SUMMARY, renderWithDraft } from "@/testing/grading";
import { pressControl, refetchScreen } from "@/testing/renderApp";
import { readStoredCache, waitForStoredText } from "@/testing/storage";

beforeEach(async () => {
  await renderWithDraft();
  // React logs the error that the boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  mockOperation("getGrading", Response.json({ ...buildGrading(), sheet: "malformed sheet" }));
  await refetchScreen();
  await screen.findByText("Something went wrong");
  mockOperation("getGrading", buildGrading());
});

test("the restart keeps the session and the draft", async () => {
  await pressControl("Restart Codetrail");

  await pressControl(/Grading/, "tab");
  expect(await screen.findByText(DRAFT_SUMMARY)).toBeOnTheScreen();
});

test("the restart removes the malformed response from the stored cache", async () => {
  await waitForStoredText("malformed sheet");

  await pressControl("Restart Codetrail");

  await waitFor(async () => expect(await readStoredCache()).not.toContain("malformed sheet"));
});
