import { expect } from "@playwright/test";

import { getControl, getText, pickDateTime, pressControl } from "./support/actions";
import { getAcademyDate } from "./support/clock";
import { createClass } from "./support/courses";
import { test } from "./support/fixtures";
import { chooseOption, createSelfPacedAcademy, fillEnrollmentForm } from "./support/enrollments";
import { createEnrolledFamily, openStudent } from "./support/students";

test("own timetable: Home has one course card for days in two classes", async ({ openApp }) => {
  const { admin, parent } = await createSelfPacedAcademy();
  const parentPage = await openApp(parent);
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");

  await pressControl(page, "Enrol in a class");
  await fillEnrollmentForm(page, { className: "Lab 15:00", removedDay: "Thursday" });
  await pressControl(page, "Enrol student");
  await pressControl(page, "Enrol");
  await pressControl(page, "Change timetable");
  await pressControl(page, "Enrol in another class");
  await fillEnrollmentForm(page, { className: "Lab 17:00", removedDay: "Monday" });
  await pressControl(page, "Enrol student");
  await pressControl(page, "Enrol");

  await expect(getText(parentPage, "0 of 10 units · Mon 15:00 · Thu 17:00")).toBeVisible();
  await expect(getText(parentPage, /^(Web Development|Python Beginner)$/)).toHaveText([
    "Web Development",
  ]);
});

test("a move to another class applies from its first day", async ({ openApp }) => {
  const { admin, course } = await createEnrolledFamily();
  await createClass(admin, { course_id: course.id, name: "Python Beginner B" });
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");

  await pressControl(page, "Change timetable");
  await pressControl(page, /^Change Python Beginner A/);
  await chooseOption(page, "Class", "Python Beginner B");
  await pickDateTime(page, "First day", getAcademyDate(7));
  await pressControl(page, "Review change");
  await pressControl(page, "Save change");

  await expect(getControl(page, /Python Beginner A .* until /)).toBeVisible();
  await expect(getControl(page, /Python Beginner B .* from /)).toBeVisible();
});

test("a student's last day reaches the parent's course card", async ({ openApp }) => {
  const { admin, parent } = await createEnrolledFamily();
  const parentPage = await openApp(parent);
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");

  await pressControl(page, "Change timetable");
  await pressControl(page, /^Leave Python Beginner A/);
  await pressControl(page, "After a last day", "radio");
  await pickDateTime(page, "Last day", getAcademyDate(14));
  await pressControl(page, "Review change");
  await pressControl(page, "Leave class");

  await expect(getText(parentPage, /Every day \d\d:\d\d until /)).toBeVisible();
});
