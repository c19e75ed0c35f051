import { getText, pressControl } from "../support/actions";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { captureScreen, SERVER_ERROR_RESPONSE } from "./capture";
import { getSeededSession } from "./seededSessions";

const HOME_URL = `${API_URL}/students/*/home`;

test("update required", async ({ openApp }) => {
  const page = await openApp(getSeededSession("otherParent"));
  await page.route(`${API_URL}/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), "app-version": "1.0.0" } }),
  );
  await page.reload();
  await getText(page, "Update Codetrail").waitFor();
  await captureScreen(page, "update-required");
});

test("crash", async ({ openApp }) => {
  const page = await openApp(getSeededSession("otherParent"));
  // React logs the error that the boundary catches.
  page.removeAllListeners("console");
  await page.route(HOME_URL, (route) => route.fulfill({ json: {} }));
  await page.reload();
  await getText(page, "Something went wrong").waitFor();
  await captureScreen(page, "crash");

  await page.unrouteAll();
  await pressControl(page, "Restart Codetrail");
  await getText(page, "Study time").waitFor();
});

test("failed refetch", async ({ openApp }) => {
  const page = await openApp(getSeededSession("otherParent"));
  await getText(page, "Study time").waitFor();
  await pressControl(page, "Results", "tab");
  await page.route(HOME_URL, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await pressControl(page, "Home", "tab");
  await getText(page, /^Couldn’t refresh/).waitFor();
  await captureScreen(page, "home-refetch-failed");
});
