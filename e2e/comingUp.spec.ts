import { expect } from "@playwright/test";

import { enterText, getText, pressControl } from "./support/actions";
import { getAcademyDate } from "./support/clock";
import { buildWeeklySchedule } from "./support/courses";
import { test } from "./support/fixtures";
import { createFamilyWithSlots, requestFirstSlot } from "./support/meetings";
import { createNotice } from "./support/notices";
import { createConsentedParent, createEnrolledFamily, createStudent } from "./support/students";

test("Coming up lists the lessons, closures and make-ups of all children", async ({ openApp }) => {
  const { admin, courseClass, student } = await createEnrolledFamily(buildWeeklySchedule());
  const sibling = await createStudent(admin, { name: "Jun Park", class_id: courseClass.id });
  const parent = await createConsentedParent(admin, student.id, sibling.id);
  await createNotice(admin, { type: "closure", title: "Repairs", event_date: getAcademyDate(1) });
  await createNotice(admin, {
    type: "makeup",
    class_id: courseClass.id,
    event_date: getAcademyDate(2),
    start_time: "10:00",
    end_time: "12:00",
  });
  const page = await openApp(parent);

  await pressControl(page, /^Coming up/);

  await expect(getText(page, /^(Repairs|Closed|Make-up)$/)).toHaveText([
    "Repairs",
    "Closed",
    "Closed",
    "Make-up",
    "Make-up",
  ]);
  await expect(getText(page, /^Jun Park · /)).toHaveText([
    "Jun Park · 16:00 – 18:00",
    "Jun Park · 10:00 – 12:00",
    "Jun Park · 16:00 – 18:00",
  ]);
});

test("Coming up lists a meeting, which opens Messages", async ({ openApp }) => {
  const family = await createFamilyWithSlots();
  await requestFirstSlot(family);
  const page = await openApp(family.parent);

  await pressControl(page, /^Coming up/);
  await pressControl(page, /^Meeting with Daniel Oh Mina Park · 18:00 – 18:20 Requested/);

  await expect(getText(page, "Book Meeting")).toBeVisible();
});

test("Coming up shows an absence that was reported from it", async ({ openApp }) => {
  const { parent } = await createEnrolledFamily(buildWeeklySchedule());
  const page = await openApp(parent);
  await pressControl(page, /^Coming up/);

  await pressControl(page, "Report an absence");
  await page.getByRole("checkbox").first().click();
  await enterText(page, "Reason", "Dentist");
  await pressControl(page, "Send report");

  await expect(getText(page, "Absence reported")).toBeVisible();
});
