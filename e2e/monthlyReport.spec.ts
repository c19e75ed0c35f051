import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { getControl, getText, pressControl } from "./support/actions";
import { getDateMonthsAgo } from "./support/clock";
import { test } from "./support/fixtures";
import { publishGrades } from "./support/grading";
import { createFamilyWithPastEnrollment } from "./support/history";

test("monthly report: last month is shown beside the month before", async ({ openApp }) => {
  const { admin, course, courseClass, student, parent } = await createFamilyWithPastEnrollment();
  const date = getDateMonthsAgo(1);
  const problems = [{ title: "Maze", attempts: 4, correct: 3 }];
  const entry = {
    student_id: student.id,
    minutes: 90,
    xp: 150,
    units: [{ unit_id: course.units[0].id, status: "completed", score: 85, problems }],
    feedback: { comment: "Mina solved the maze alone.", attitude: 5 },
  };
  const earlierEntry = { student_id: student.id, minutes: 60, xp: 60 };
  await publishGrades(admin, courseClass.id, [earlierEntry], getDateMonthsAgo(2));
  await publishGrades(admin, courseClass.id, [entry], date);
  await api.saveAttendance(
    student.id,
    { class_id: courseClass.id, date, status: "present" },
    admin.options,
  );
  const page = await openApp(parent);

  await pressControl(page, /^Monthly report/);
  await pressControl(page, "Previous month");

  await expect(getText(page, "Mina Park completed 1 unit")).toBeVisible();
  await expect(getText(page, "Mina solved the maze alone.")).toBeVisible();
  for (const expectedRow of [
    "Study time: 1h 30m. Month before: 1h",
    "XP earned: 150. Month before: 60",
    "Problems solved: 1. Month before: 0",
    "Average score: 85. Month before: —",
    "Attendance: 100%. Month before: —",
  ]) {
    await expect(getControl(page, expectedRow, "group")).toBeVisible();
  }
});
