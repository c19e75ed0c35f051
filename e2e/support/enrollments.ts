import type { Page } from "@playwright/test";

import { createAdminSession } from "./accounts";
import { pressControl } from "./actions";
import { createClass, createCourse } from "./courses";
import { createConsentedParent, createStudent } from "./students";

/** Creates two labs that meet on Monday and Thursday, and Mina Park, who is in neither. */
export async function createSelfPacedAcademy() {
  const admin = await createAdminSession();
  const course = await createCourse(admin);
  await createCourse(admin, { title: "Web Development" });
  for (const hour of [15, 17]) {
    await createClass(admin, {
      course_id: course.id,
      name: `Lab ${hour}:00`,
      weekdays: [1, 4],
      start_time: `${hour}:00`,
      end_time: `${hour + 1}:30`,
    });
  }
  const student = await createStudent(admin);
  return { admin, parent: await createConsentedParent(admin, student.id) };
}

/** Sets a `SelectField`. */
export async function chooseOption(page: Page, label: string, optionLabel: string) {
  await pressControl(page, new RegExp(`^${label}:`));
  await pressControl(page, new RegExp(`^${optionLabel}`), "radio");
}

/** From the sheet of classes, chooses Web Development on the days other than `removedDay`. */
export async function fillEnrollmentForm(
  page: Page,
  { className, removedDay }: { className: string; removedDay: string },
) {
  await pressControl(page, "Choose days, course and first day");
  await chooseOption(page, "Class", className);
  await pressControl(page, removedDay, "checkbox");
  await chooseOption(page, "Course", "Web Development");
}
