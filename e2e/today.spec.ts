import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import { enterText, getControl, getText, pressControl } from "./support/actions";
import { createClassmate, createFamilyWithLesson, getTodayRow } from "./support/attendance";
import { getAcademyDate } from "./support/clock";
import { test } from "./support/fixtures";
import { fetchPushTitles } from "./support/pushes";
import { createStudent } from "./support/students";

test("an arrival reaches the second desk live", async ({ openApp }) => {
  const { admin, teacher, student } = await createFamilyWithLesson();
  const page = await openApp(admin);
  await getControl(page, "Arrive, Mina Park").waitFor();

  await api.recordArrival({ student_id: student.id }, teacher.options);

  await expect(getTodayRow(page, "Mina Park", "Present")).toBeVisible();
});

test("an arrival reaches the parent's Home live", async ({ openApp }) => {
  const { teacher, parent, student } = await createFamilyWithLesson();
  const page = await openApp(parent);
  await getText(page, /^Next class today/).waitFor();

  await api.recordArrival({ student_id: student.id }, teacher.options);

  await expect(getText(page, "At the academy")).toBeVisible();
});

test("a late roll call checks in the whole class on time in two taps", async ({ openApp }) => {
  const { admin, teacher, courseClass } = await createFamilyWithLesson({ startOffsetMinutes: -15 });
  await createClassmate(admin, courseClass.id, "Leo Kim");
  const page = await openApp(teacher);

  await pressControl(page, "Everyone in Python Beginner A");
  await pressControl(page, "2 on time");

  await expect(getControl(page, "Here: 2", "group")).toBeVisible();
  await expect(getControl(page, "Late: 0", "group")).toBeVisible();
});

test("one tap alerts the guardians of a student who is not here yet", async ({ openApp }) => {
  const { teacher, parent } = await createFamilyWithLesson({ startOffsetMinutes: -15 });
  const page = await openApp(teacher);

  await pressControl(page, "Tell Mina Park’s guardians");

  await expect.poll(() => fetchPushTitles(parent)).toEqual(["Mina Park is not here yet"]);
});

test("a student without a lesson today is found and checked in as a make-up", async ({
  openApp,
}) => {
  const { admin, teacher } = await createFamilyWithLesson();
  await createStudent(admin, { name: "Zoë Müller", birth_date: getAcademyDate(-15 * 365) });
  const page = await openApp(teacher);

  await enterText(page, "Search a student", "zoe");
  await pressControl(page, "Arrive, Zoë Müller");
  await pressControl(page, /^Python Beginner A/);

  await expect(getTodayRow(page, "Zoë Müller", "Present .* Make-up")).toBeVisible();
});
