import { createSession, generateEmail } from "../support/accounts";
import { enterText, getControl, getText, pressControl } from "../support/actions";
import { test } from "../support/fixtures";
import { captureInvalidState, captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

test("sign-in", async ({ openApp }) => {
  const page = await openApp();
  await getControl(page, "E-mail me a code").waitFor();
  await captureScreen(page, "sign-in");

  await pressControl(page, "E-mail me a code");
  await captureInvalidState(page, "sign-in");

  await page.context().setOffline(true);
  await enterText(page, "E-mail address", generateEmail());
  await pressControl(page, "E-mail me a code");
  await getControl(page, "Try again").waitFor();
  await captureScreen(page, "sign-in-unreachable");

  await page.context().setOffline(false);
  await getText(page, /^You’re back online/).waitFor();
  await captureScreen(page, "sign-in-reconnected");

  await pressControl(page, "Try again");
  await getText(page, "Check your e-mail").waitFor();
  await captureScreen(page, "sign-in-code");

  await enterText(page, "Sign-in code", "ABCDEF");
  await getText(page, "That code is wrong or has expired.").waitFor();
  await captureScreen(page, "sign-in-code-refused");
});

test("academy creation", async ({ openApp }) => {
  const page = await openApp(await createSession());
  await getText(page, "Welcome").waitFor();
  await captureScreen(page, "welcome");

  await pressControl(page, "Create academy");
  await getControl(page, "Academy name", "textbox").waitFor();
  await pressControl(page, "Create academy");
  await captureInvalidState(page, "create-academy");

  await enterText(page, "Academy name", "Oak Coding Academy");
  await enterText(page, "Your name", "Helen Cho");
  await pressControl(page, /^Time zone/);
  await enterText(page, "Search a city or country", "korea");
  await captureScreen(page, "create-academy");

  await pressControl(page, "Back");
  await captureScreen(page, "discard-dialog");
});

test("closed academy creation", async ({ openApp }) => {
  const page = await openApp(await createSession());
  await page.route("**/me", async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), is_academy_creation_open: false };
    await route.fulfill({ response, json });
  });
  await page.reload();
  await getText(page, "Sign-up is closed").waitFor();
  await captureScreen(page, "welcome-closed");
});

test("account loading", async ({ openApp }) => {
  const page = await openApp(getSeededSession("otherParent"));
  await captureQueryStates(page, "account", /^\/me$/, () => getText(page, "Codetrail").waitFor());
});

test("test logins", async ({ openApp }) => {
  const page = await openApp();
  await pressControl(page, "Test logins");
  await captureScreen(page, "sign-in-test-logins");
});
