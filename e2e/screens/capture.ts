import { expect, type Page, type Route, test } from "@playwright/test";

import { getControl, getText, pressControl } from "../support/actions";
import { API_URL, ROOT_DIRECTORY } from "../support/environment";
import { findSeriousViolations, findSmallTouchTargets } from "./accessibility";
import { findClippedWords } from "./clipping";
import {
  applyDisplaySettings,
  type DisplaySettings,
  saveScrollOffsets,
  VARIANTS,
} from "./variants";

// Paper's transitions ignore the reduced motion setting in a browser.
const TRANSITION_DURATION_MS = 300;

export const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: {
    code: "server_error",
    message: "Something went wrong on our side. Please try again.",
    fields: {},
  },
};

/** Waits for loading to end, then saves and scans each variant of the screen. */
export async function captureScreen(page: Page, name: string) {
  await expect(getControl(page, /^(Loading|불러오는 중)$/, "progressbar")).toBeHidden();
  await captureVariants(page, name, async (label, { fontScale, viewport }) => {
    // Roles, labels and contrast do not depend on a size.
    if (fontScale === undefined && viewport === undefined) {
      expect.soft(await findSeriousViolations(page), `Accessibility of ${label}`).toEqual([]);
    }
    expect.soft(await findSmallTouchTargets(page), `Touch targets of ${label}`).toEqual([]);
    expect.soft(await findClippedWords(page), `Clipped words of ${label}`).toEqual([]);
  });
}

/** Captures a form whose first error message must be scrolled into view. */
export async function captureInvalidState(page: Page, name: string) {
  await expect.soft(page.getByRole("alert").first(), `Error message of ${name}`).toBeInViewport();
  await captureScreen(page, `${name}-invalid`);
}

/** Captures the confirmation that the button `buttonName` opens, and cancels it. */
export async function captureDialog(page: Page, name: string, buttonName: string | RegExp) {
  await pressControl(page, buttonName);
  await page.getByRole("alertdialog").waitFor();
  await captureScreen(page, `${name}-dialog`);
  await page.getByRole("alertdialog").getByRole("button").last().click();
}

/**
 * Captures the loading, error and offline states of the screen that `openScreen` navigates to.
 * `pathPattern` matches the path of the screen's request, with or without its query string.
 */
export async function captureQueryStates(
  page: Page,
  name: string,
  pathPattern: RegExp,
  openScreen: () => Promise<unknown>,
) {
  const isScreenRequest = ({ origin, pathname, search }: URL) =>
    origin === API_URL && [pathname, pathname + search].some((path) => pathPattern.test(path));
  const pendingRoutes: Route[] = [];
  await page.route(isScreenRequest, (route) => pendingRoutes.push(route));
  await reloadWithoutCache(page);
  await openScreen();
  await getControl(page, "Loading", "progressbar").waitFor();
  await captureVariants(page, `${name}-loading`);

  await page.route(isScreenRequest, (route) => route.fulfill(SERVER_ERROR_RESPONSE));
  await Promise.all(pendingRoutes.map((route) => route.fulfill(SERVER_ERROR_RESPONSE)));
  await getControl(page, "Try again").waitFor();
  await captureScreen(page, `${name}-error`);

  await page.unrouteAll();
  await refetchVisibleScreen(page);
  await expect(getControl(page, "Try again")).toBeHidden();
  await expect(getControl(page, "Loading", "progressbar")).toBeHidden();
  await captureOfflineState(page, name);
}

export async function captureOfflineState(page: Page, name: string) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await refetchVisibleScreen(page);
  await getText(page, /^Offline — /)
    .first()
    .waitFor();
  await captureScreen(page, `${name}-offline`);
  await page.unrouteAll();
}

async function reloadWithoutCache(page: Page) {
  await page.addInitScript(() => localStorage.removeItem("encrypted:queries"));
  await page.reload();
}

/** Simulates a return from the background. */
async function refetchVisibleScreen(page: Page) {
  for (const visibilityState of ["hidden", "visible"]) {
    await page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, visibilityState);
  }
}

/** Saves `e2e/screenshots/<variant>/<name>.png` for each variant of the current project. */
async function captureVariants(
  page: Page,
  name: string,
  scanScreen?: (label: string, settings: DisplaySettings) => Promise<void>,
) {
  const viewport = page.viewportSize();
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  const restoreScrollOffsets = await saveScrollOffsets(page);
  for (const [variantName, settings] of Object.entries(VARIANTS[test.info().project.name])) {
    await applyDisplaySettings(page, { viewport, ...settings });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({
      path: `${ROOT_DIRECTORY}/e2e/screenshots/${variantName}/${name}.png`,
      // A phone draws no focus ring.
      style: ":focus { outline: none; }",
    });
    await scanScreen?.(`${variantName}/${name}`, settings);
  }
  await applyDisplaySettings(page, { viewport });
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await restoreScrollOffsets();
}
