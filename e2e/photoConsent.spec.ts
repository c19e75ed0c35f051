import { expect, type Page } from "@playwright/test";

import * as api from "@/services/generated/api";

import { confirmDialog, getText, pressControl, restartOffline } from "./support/actions";
import { test } from "./support/fixtures";
import { createFamilyWithPhotoConsent, createProject } from "./support/projects";
import { waitForStoredQuery, waitForThumbnailCount } from "./support/storage";

function getPictures(page: Page) {
  return page.locator('img[src^="data:image/jpeg"]');
}

async function openHomeWithPhoto(openApp) {
  const family = await createFamilyWithPhotoConsent();
  const project = await createProject(family);
  const page = await openApp(family.parent);
  await waitForThumbnailCount(page, 1);
  return { ...family, project, page };
}

test("a project's photo leaves the phone with the consent, and returns with it", async ({
  openApp,
}) => {
  const { page } = await openHomeWithPhoto(openApp);
  await pressControl(page, "Settings");

  await pressControl(page, /^Project photos/);
  await pressControl(page, "Stop photos");
  await confirmDialog(page, "Stop photos");
  await getText(page, "No photos will be added.").waitFor();
  await waitForThumbnailCount(page, 0);
  await expect(getPictures(page)).toHaveCount(0);

  await pressControl(page, /^Project photos/);
  await pressControl(page, "Allow photos");
  await pressControl(page, "Back");
  await expect(getPictures(page)).toHaveCount(1);
});

test("a deleted project's thumbnail leaves the phone", async ({ openApp }) => {
  const { page, project, teacher } = await openHomeWithPhoto(openApp);
  await pressControl(page, "Settings");

  await api.deleteProject(project.id, teacher.options);

  await waitForThumbnailCount(page, 0);
});

test("a project's thumbnail is shown after an offline restart", async ({ openApp }) => {
  const { page } = await openHomeWithPhoto(openApp);
  await waitForStoredQuery(page, "home");

  await restartOffline(page);

  await expect(getPictures(page)).toHaveCount(1);
});

test("the child's archive has the project's photo", async ({ request }) => {
  const family = await createFamilyWithPhotoConsent();
  await createProject(family);

  const { url } = await api.getChildArchiveLink(family.student.id, family.parent.options);

  expect(await (await request.get(url)).text()).toContain("projects/1 Maze Runner/photo-1.jpg");
});
