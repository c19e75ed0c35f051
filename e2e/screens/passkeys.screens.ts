import { generateEmail } from "../support/accounts";
import { getControl, pressControl, signInWithEmailCode } from "../support/actions";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { addPasskey, addVirtualAuthenticator, openPasskeys } from "../support/passkeys";
import { captureQueryStates, captureScreen } from "./capture";

test("passkeys", async ({ openApp }) => {
  const page = await openApp();
  await addVirtualAuthenticator(page);
  await signInWithEmailCode(page, generateEmail());
  await getControl(page, "Not now").waitFor();
  await captureScreen(page, "passkey-offer");

  await pressControl(page, "Not now");
  await openPasskeys(page);
  await captureScreen(page, "passkeys-empty");
  await addPasskey(page);
  await captureScreen(page, "passkeys");
  await pressControl(page, "Remove Browser");
  await captureScreen(page, "passkey-remove-dialog");
  await captureQueryStates(page, "passkeys", /^\/me\/passkeys$/, () => openPasskeys(page));
});

test("passkey sign-in failure", async ({ openApp }) => {
  const page = await openApp();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await pressControl(page, "Use a passkey");
  await getControl(page, "Try again").waitFor();
  await captureScreen(page, "passkey-sign-in-unreachable");
});
