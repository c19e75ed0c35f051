import type { Page } from "@playwright/test";

import { fetchEmailCode } from "./accounts";
import { API_URL } from "./environment";

type Name = string | RegExp;

/** Locates text on the current screen; the screens behind it stay in the DOM. */
export function getText(page: Page, text: Name) {
  const currentScreenElements = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, { exact: true }).and(currentScreenElements).filter({ visible: true });
}

/** Locates the last match, which is the one in an open dialog or sheet. */
export function getControl(
  page: Page,
  name: Name,
  role: Parameters<Page["getByRole"]>[0] = "button",
) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function pressControl(...args: Parameters<typeof getControl>) {
  return getControl(...args).click();
}

export function confirmDialog(page: Page, buttonName: Name) {
  return page
    .getByRole("alertdialog")
    .getByRole("button", { name: buttonName, exact: true })
    .click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export function enterText(page: Page, label: string, text: string) {
  return getControl(page, label, "textbox").fill(text);
}

/** Sets a `DateTimeField` to "YYYY-MM-DD" or "HH:mm". */
export async function pickDateTime(page: Page, label: string, value: string) {
  await pressControl(page, new RegExp(`^${label}:`));
  await page.getByLabel(`${label} picker`).fill(value);
  await pressControl(page, "Done");
}

export async function signInWithEmailCode(page: Page, email: string) {
  await enterText(page, "E-mail address", email);
  await pressControl(page, "E-mail me a code");
  await getText(page, "Check your e-mail").waitFor();
  await enterText(page, "Sign-in code", await fetchEmailCode(email));
}

/** Blocks only the API, because the browser loads the app itself over the network. */
export async function restartOffline(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
}
