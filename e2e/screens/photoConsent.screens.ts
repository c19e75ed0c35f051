import { getText, pressControl } from "../support/actions";
import { test } from "../support/fixtures";
import { createEnrolledFamily } from "../support/students";
import { captureDialog, captureScreen } from "./capture";

test("photo consent", async ({ openApp }) => {
  const { parent } = await createEnrolledFamily();
  const page = await openApp(parent);
  await getText(page, /^See what /).waitFor();
  await captureScreen(page, "photo-consent-home");

  await pressControl(page, "Review photo consent");
  await captureScreen(page, "photo-consent");

  await pressControl(page, "Allow photos");
  await pressControl(page, "Settings");
  await captureScreen(page, "photo-consent-settings");

  await pressControl(page, /^Project photos/);
  await captureDialog(page, "photo-consent-stop", "Stop photos");
});
