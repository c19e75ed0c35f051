import { expect } from "@playwright/test";

import * as api from "@/services/generated/api";

import {
  confirmDialog,
  enterText,
  getControl,
  getText,
  openTab,
  pressControl,
} from "./support/actions";
import { downloadFile } from "./support/files";
import { test } from "./support/fixtures";
import { createFamilyWithPhotoConsent, createProject, pickPhoto } from "./support/projects";
import { fetchPushes, fetchPushTitles, launchFromPush, registerPushDevice } from "./support/pushes";
import { createConsentedParent, createStudent, openStudent } from "./support/students";
import { createTapCounter } from "./support/taps";

test("a photo project takes 3 taps from a grading row and reaches Home", async ({ openApp }) => {
  const { teacher, parent } = await createFamilyWithPhotoConsent();
  const parentPage = await openApp(parent);
  const page = await openApp(teacher);
  await openTab(page, "Grading");
  const getTapCount = await createTapCounter(page);

  await pickPhoto(page, "Add a project for Mina Park");
  await getControl(page, "Remove photo 1").waitFor();
  await pressControl(page, "Title", "textbox");
  await page.keyboard.insertText("Waving Robot");
  await pressControl(page, "Publish project");

  await expect(getControl(parentPage, "Photo of Waving Robot", "img").locator("img")).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test("a project's push opens it, and its photo can be shared", async ({ openApp }) => {
  const family = await createFamilyWithPhotoConsent();
  await registerPushDevice(family.parent);
  await createProject(family);
  await expect.poll(() => fetchPushTitles(family.parent)).toEqual(["A new project by Mina Park"]);
  const [push] = await fetchPushes(family.parent);
  const page = await openApp(family.parent);

  await launchFromPush(page, push);

  expect((await downloadFile(page, "Share")).name).toBe("Maze Runner.jpg");
});

test("a parent sees a project change and disappear", async ({ openApp }) => {
  const family = await createFamilyWithPhotoConsent();
  await createProject(family);
  const parentPage = await openApp(family.parent);
  await pressControl(parentPage, "Open the project Maze Runner");
  const page = await openApp(family.teacher);
  await openStudent(page, "Mina Park");
  await pressControl(page, /^Projects/);
  await pressControl(page, /^Maze Runner/);

  await pressControl(page, "Edit");
  await enterText(page, "Code (optional)", 'print("Ouch!")');
  await pressControl(page, "Save changes");
  await expect(getText(parentPage, '"Ouch!"')).toBeVisible();

  await pressControl(page, "Delete");
  await confirmDialog(page, "Delete project");
  await expect(getText(parentPage, "This is no longer available.")).toBeVisible();
});

test("another family gets no picture of a project", async () => {
  const family = await createFamilyWithPhotoConsent();
  const { photos } = await createProject(family);
  const otherStudent = await createStudent(family.admin, { name: "Ava Chen" });
  const { options } = await createConsentedParent(family.admin, otherStudent.id);
  await api.answerPhotoConsent(otherStudent.id, { answer: "agree", text_version: 1 }, options);

  const request = api.downloadThumbnail(photos[0].id, { ...options, responseType: "json" });

  await expect(request).rejects.toMatchObject({ status: 404 });
});

test("a gallery of 200 projects requests only the thumbnails near the viewport", async ({
  openApp,
}) => {
  const family = await createFamilyWithPhotoConsent();
  await createProject(family);
  const { results } = await api.listProjects(family.student.id, {}, family.parent.options);
  const [{ cover, ...project }] = results;
  const copies = Array.from({ length: 200 }, (_, index) => ({
    ...project,
    id: `copy-${index}`,
    title: `Project ${index}`,
    cover: {
      ...cover,
      id: `copy-${index}`,
      thumbnail_path: `${cover.thumbnail_path}?copy=${index}`,
    },
  }));
  const page = await openApp(family.parent);
  await page.route(/\/projects(\?|$)/, (route) =>
    route.fulfill({ json: { results: copies, next_cursor: null } }),
  );
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));

  await openTab(page, "Results");
  await pressControl(page, "Projects", "radio");
  await getControl(page, "Photo of Project 5", "img").locator("img").waitFor();

  expect(requestedUrls.filter((url) => url.includes("?copy=")).length).toBeLessThanOrEqual(12);
});
