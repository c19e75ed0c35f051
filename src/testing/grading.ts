import { mockOperation } from "./apiServer";
import { buildStaffAccount } from "./builders/accounts";
import { buildGrading, buildSheet } from "./builders/grading";
import { openScreen, renderApp } from "./renderApp";

/** Starts the app as a teacher and opens the Grading tab on `sheet`. */
export async function renderGrading(sheet = buildSheet()) {
  mockOperation("getGrading", buildGrading(sheet));
  mockOperation("listProblemTitles", { titles: ["Countdown"] });
  const adapters = await renderApp(buildStaffAccount("teacher"));
  await openScreen("Tabs", { screen: "Grading" });
  return adapters;
}
