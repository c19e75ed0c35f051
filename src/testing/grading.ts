import { mockOperation } from "./apiServer";
import { buildStaffAccount } from "./builders/accounts";
import { buildGrading, buildSheet } from "./builders/grading";
import { enterText, openScreen, pressControl, renderApp } from "./renderApp";
import { waitForStoredDraftText } from "./storage";

/** The summary of "For everyone" after `renderWithDraft`. */
export const DRAFT_SUMMARY = "Own unit · 120 min · Comment";

/** Starts the app as a teacher and opens the Grading tab on `sheet`. */
export async function renderGrading(sheet = buildSheet()) {
  mockOperation("getGrading", buildGrading(sheet));
  mockOperation("listProblemTitles", { titles: ["Countdown"] });
  const adapters = await renderApp(buildStaffAccount("teacher"));
  await openScreen("Tabs", { screen: "Grading" });
  return adapters;
}

/** Replies with the default sheet under the class id and date of each request. */
export function mockRequestedSheet() {
  const sheet = buildSheet();
  mockOperation("getGrading", ({ query: { class_id = sheet.class_id, date = sheet.date } }) =>
    buildGrading({ ...sheet, class_id, date }),
  );
}

/** Like `renderGrading`, with a draft that has reached the phone's storage. */
export async function renderWithDraft() {
  const adapters = await renderGrading();
  await pressControl(/^For everyone/);
  await enterText("Comment", "We wrote loops.");
  await pressControl("Done");
  await waitForStoredDraftText("We wrote loops.");
  return adapters;
}
