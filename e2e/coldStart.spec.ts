import { expect } from "@playwright/test";
import { setTimeout } from "node:timers/promises";

import { API_URL } from "./support/environment";
import { test } from "./support/fixtures";
import { createFamilyWithPhotoConsent, createProject } from "./support/projects";
import { waitForStoredQuery, waitForThumbnailCount } from "./support/storage";

// Long enough for the socket to connect and for its refetch to become due.
const HOME_DELAY_MS = 2_000;

test("a cold start sends four requests before a slow Home is fresh", async ({ openApp }) => {
  const family = await createFamilyWithPhotoConsent();
  await createProject(family);
  const page = await openApp(family.parent);
  await waitForThumbnailCount(page, 1);
  await waitForStoredQuery(page, "inbox");
  await page.goto("about:blank");
  const paths: string[] = [];
  await page.route(`${API_URL}/**`, async (route) => {
    const path = new URL(route.request().url()).pathname;
    paths.push(path);
    await setTimeout(path.endsWith("/home") ? HOME_DELAY_MS : 0);
    await route.continue();
  });

  await Promise.all([page.waitForResponse("**/home"), page.goto("/")]);

  expect(paths.filter((path) => !path.startsWith("/dev/")).sort()).toEqual([
    "/me",
    "/me/push-device",
    "/photos/readable",
    `/students/${family.student.id}/home`,
  ]);
});
