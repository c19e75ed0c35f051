import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildGrading } from "@/testing/builders/grading";
import { DRAFT_SUMMARY, renderWithDraft } from "@/testing/grading";
import { enterText, pressControl, refetchScreen, renderApp, restartApp } from "@/testing/renderApp";

import { version } from "../../../package.json";

const OUTDATED_RESPONSE = buildErrorResponse(426, { code: "app_outdated" });

function findUpdateHeading() {
  return screen.findByRole("heading", { name: "Update Codetrail" });
}

async function renderOutdatedApp() {
  const adapters = await renderWithDraft();
  mockOperation("getAccount", OUTDATED_RESPONSE);
  mockOperation("getGrading", OUTDATED_RESPONSE);
  await refetchScreen();
  await findUpdateHeading();
  return adapters;
}

function acceptAppVersion() {
  mockOperation("getAccount", buildStaffAccount("teacher"));
  mockOperation("getGrading", buildGrading());
}

async function requestSignInCode() {
  await renderApp(null);
  await enterText("E-mail address", "grace@example.com");
  await pressControl("E-mail me a code");
}

test("a request carries the app's version", async () => {
  const requests = mockOperation("requestEmailCode");

  await requestSignInCode();

  await screen.findByLabelText("Sign-in code");
  expect(requests[0].headers["app-version"]).toBe(version);
});

test("a refused sign-in shows the update screen", async () => {
  mockOperation("requestEmailCode", OUTDATED_RESPONSE);

  await requestSignInCode();

  expect(await findUpdateHeading()).toBeOnTheScreen();
});

test("Update now opens the store listing", async () => {
  const { appStore } = await renderOutdatedApp();

  await pressControl("Update now");

  expect(appStore.openListing).toHaveBeenCalled();
});

test("a store that cannot be opened shows a message", async () => {
  const { appStore } = await renderOutdatedApp();
  appStore.openListing.mockRejectedValue(new Error("No activity handles the intent."));

  await pressControl("Update now");

  expect(await screen.findByText(/Open it and look for Codetrail/)).toBeOnTheScreen();
});

test("the session and the draft persist after the update", async () => {
  const adapters = await renderOutdatedApp();
  acceptAppVersion();

  await restartApp(adapters);

  await pressControl(/Grading/, "tab");
  expect(await screen.findByText(DRAFT_SUMMARY)).toBeOnTheScreen();
});

test("Try again reopens the app if the server accepts its version again", async () => {
  await renderOutdatedApp();
  acceptAppVersion();

  await pressControl("Try again");

  await pressControl(/Grading/, "tab");
  expect(await screen.findByText(DRAFT_SUMMARY)).toBeOnTheScreen();
});
