import { getText } from "../support/actions";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

test("update required", async ({ openApp }) => {
  const page = await openApp(getSeededSession("otherParent"));
  await page.route(`${API_URL}/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), "app-version": "1.0.0" } }),
  );
  await page.reload();
  await getText(page, "Update Codetrail").waitFor();
  await captureScreen(page, "update-required");
});
