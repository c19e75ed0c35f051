import { expect, type Page } from "@playwright/test";

import { enterText, getText, openTab, pressControl } from "./support/actions";
import { createFamilyWithLesson, getTodayRow } from "./support/attendance";
import { test } from "./support/fixtures";
import { createEnrolledFamily, openStudent } from "./support/students";

/** Returns the URLs that the page goes on to open. A browser sends no request for a `tel:` URL. */
async function recordNavigations(page: Page) {
  const urls: string[] = [];
  const session = await page.context().newCDPSession(page);
  session.on("Page.frameRequestedNavigation", ({ url }) => urls.push(url));
  await session.send("Page.enable");
  return urls;
}

test("a new contact of a missing child is called from Today in two taps", async ({ openApp }) => {
  const { teacher } = await createFamilyWithLesson({ startOffsetMinutes: -15 });
  const page = await openApp(teacher);
  await openStudent(page, "Mina Park");
  await pressControl(page, "Add a contact");
  await enterText(page, "Name", "Sunja Lee");
  await enterText(page, "Phone number", "+1 (202) 555-0134");
  await pressControl(page, "Save contact");
  await pressControl(page, /^Add a care note/);
  await enterText(page, "Allergies and pick-up", "Peanut allergy.");
  await pressControl(page, "Save note");
  await getText(page, "Care note saved").waitFor();
  await pressControl(page, "Back");
  await openTab(page, "Today");
  const openedUrls = await recordNavigations(page);

  await getTodayRow(page, "Mina Park", "Not here yet").click();
  await page.getByRole("dialog").getByText("Peanut allergy.").waitFor();
  await pressControl(page, "Call Sunja Lee");

  await expect.poll(() => openedUrls).toEqual(["tel:+12025550134"]);
});

test("a guardian's own number joins the staff's contact list live", async ({ openApp }) => {
  const { teacher, parent } = await createEnrolledFamily();
  const staffPage = await openApp(teacher);
  await openStudent(staffPage, "Mina Park");
  await getText(staffPage, "Nobody to call yet").waitFor();
  const parentPage = await openApp(parent);

  await pressControl(parentPage, "Settings");
  await pressControl(parentPage, /^Add your phone number/);
  await enterText(parentPage, "Your phone number", "+12025550134");
  await pressControl(parentPage, "Save");

  await expect(getText(staffPage, /^Mother · has the app\s.*555-0134$/)).toBeVisible();
});
