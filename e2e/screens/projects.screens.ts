import type { Page } from "@playwright/test";

import { enterText, getControl, getText, openTab, pressControl } from "../support/actions";
import { test } from "../support/fixtures";
import { createFamilyWithPhotoConsent, createProject, pickPhoto } from "../support/projects";
import { createConsentedParent, createEnrolledFamily, openStudent } from "../support/students";
import {
  captureDialog,
  captureInvalidState,
  captureQueryStates,
  captureScreen,
  SERVER_ERROR_RESPONSE,
} from "./capture";
import { getSeededSession } from "./seededSessions";

async function openGallery(page: Page) {
  await openTab(page, "Results");
  await pressControl(page, "Projects", "radio");
}

function openLatestProject(page: Page) {
  return pressControl(page, /^Open the project /);
}

test("the project gallery", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await getControl(page, /^All \d+ projects/).scrollIntoViewIfNeeded();
  await captureScreen(page, "home-project");

  await openGallery(page);
  await captureScreen(page, "project-gallery");
  await captureQueryStates(page, "project-gallery", /\/projects$/, () => openGallery(page));
});

test("a project", async ({ openApp }) => {
  const page = await openApp(getSeededSession("parent"));
  await openLatestProject(page);
  await captureScreen(page, "project");

  await pressControl(page, "Share");
  await captureScreen(page, "project-share");
  await pressControl(page, "Close");

  await pressControl(page, "Enlarge photo 2 of 3");
  await captureScreen(page, "project-viewer");
  await captureQueryStates(page, "project", /^\/projects\//, () => openLatestProject(page));
});

test("a project without photo consent", async ({ openApp }) => {
  const family = await createFamilyWithPhotoConsent();
  await createProject(family, { title: "A line-following robot that brings snacks" });
  const page = await openApp(await createConsentedParent(family.admin, family.student.id));
  await openGallery(page);
  await captureScreen(page, "project-gallery-hidden-photos");

  await pressControl(page, /^A line-following robot/);
  await captureScreen(page, "project-hidden-photos");
});

test("a student's projects for staff", async ({ openApp }) => {
  const page = await openApp(getSeededSession("teacher"));
  await openTab(page, "Students");
  await pressControl(page, /^Ava Chen/);
  await pressControl(page, /^Projects/);
  await captureScreen(page, "staff-projects");

  await pressControl(page, /^Waving Robot/);
  await captureScreen(page, "staff-project");
  await captureDialog(page, "project-deletion", "Delete");

  await pressControl(page, "Edit");
  await captureScreen(page, "project-form-edit");
});

test("the project form without photo consent", async ({ openApp }) => {
  const { teacher } = await createEnrolledFamily();
  const page = await openApp(teacher);
  await openStudent(page, "Mina Park");
  await pressControl(page, /^Projects/);
  await captureScreen(page, "staff-projects-empty");

  await pressControl(page, "Add a project");
  await pressControl(page, "Publish project");
  await captureInvalidState(page, "project-form");

  await enterText(page, "Code (optional)", 'for step in range(3):\n    print("Jump!")');
  await getControl(page, "Plain text", "radio").scrollIntoViewIfNeeded();
  await captureScreen(page, "project-form-code");
});

test("photo uploads from a grading row", async ({ openApp }) => {
  const { teacher } = await createFamilyWithPhotoConsent();
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  await captureScreen(page, "grading-camera-button");

  await pickPhoto(page, "Add a project for Mina Park");
  await page.waitForResponse(/\/photos$/);
  await captureScreen(page, "project-form");

  await page.route(/\/photos$/, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await pickPhoto(page, "Take a photo");
  await getText(page, "Not uploaded").waitFor();
  await captureScreen(page, "project-form-failed-upload");

  await page.route(/\/photos$/, () => undefined);
  await pressControl(page, "Try again");
  await captureScreen(page, "project-form-uploading");
});
