import { createAdminSession } from "../support/accounts";
import { getText, pressControl } from "../support/actions";
import { test } from "../support/fixtures";
import { createConsentedParent, createStudent } from "../support/students";
import { captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

test("Coming up", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await pressControl(page, /^Coming up/);
  await captureScreen(page, "coming-up");

  await getText(page, "Family game jam").scrollIntoViewIfNeeded();
  await captureScreen(page, "coming-up-second-week");

  await pressControl(page, "Report an absence");
  await captureScreen(page, "coming-up-child-sheet");

  await captureQueryStates(page, "coming-up", /^\/coming-up$/, () =>
    pressControl(page, /^Coming up/),
  );
});

test("Coming up without entries", async ({ openApp }) => {
  const admin = await createAdminSession();
  const student = await createStudent(admin);
  const page = await openApp(await createConsentedParent(admin, student.id));
  await pressControl(page, /^Coming up/);
  await captureScreen(page, "coming-up-empty");
});
