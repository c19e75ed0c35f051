import type { Page } from "@playwright/test";

import { getControl, getText, openTab, pressControl } from "../support/actions";
import { getAcademyDate } from "../support/clock";
import { createFamilyWithProgress } from "../support/courseProgress";
import { test } from "../support/fixtures";
import { openStudent } from "../support/students";
import { captureQueryStates, captureScreen } from "./capture";
import { getSeededSession } from "./seededSessions";

const PATH_PATTERN = /\/progress$/;

function openCourseProgress(page: Page) {
  return pressControl(page, /^See .*’s trail$/);
}

test("course progress", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openCourseProgress(page);
  await captureScreen(page, "course-progress");
  await captureQueryStates(page, "course-progress", PATH_PATTERN, () => openCourseProgress(page));
});

test("a completed course", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await pressControl(page, "Mina Park. Switch child");
  await pressControl(page, /^Jun Park/, "radio");
  await getControl(page, "See the certificate").waitFor();
  await captureScreen(page, "home-course-completed");

  await openCourseProgress(page);
  await captureScreen(page, "course-progress-completed");

  await pressControl(page, /^Certificate/);
  await captureScreen(page, "certificate");
  await captureQueryStates(page, "certificate", PATH_PATTERN, () =>
    pressControl(page, "See the certificate"),
  );
});

test("a certificate with a long name is withdrawn", async ({ openApp }) => {
  const name = "Maximiliana Featherstonehaugh-Montgomery";
  const family = await createFamilyWithProgress({ unitCount: 3, completedCount: 3, name });
  const page = await openApp(family.parent);
  await pressControl(page, "See the certificate");
  await captureScreen(page, "certificate-long-name");

  await family.publishCompletedUnits([family.units[0]], getAcademyDate(-1));
  await getText(page, "No certificate yet").waitFor();
  await captureScreen(page, "certificate-withdrawn");

  await openCourseProgress(page);
  await captureScreen(page, "course-progress-three-units");

  await pressControl(page, "Back");
  await openTab(page, "Notices");
  await captureScreen(page, "notices-certificate");
});

test("the prompt for a next course", async ({ openApp }) => {
  const { admin } = await createFamilyWithProgress({ unitCount: 3, completedCount: 3 });
  const page = await openApp(admin);
  await openStudent(page, "Mina Park");
  await getControl(page, /^Choose the next course/).waitFor();
  await captureScreen(page, "student-next-course");
});
