import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";
import { randomBytes } from "node:crypto";

import type { Session } from "./accounts";
import { API_URL, APP_URL } from "./environment";

// Chromium logs failed requests itself, and Paper requests an animation driver that only phones have.
const BROWSER_MESSAGES = /Failed to load resource|WebSocket connection to|`useNativeDriver`/;

// react-native-web defers onLayout, so FlashList can receive it for a row that has been removed.
const STALE_LAYOUT_MESSAGE = "index out of bounds, not enough layouts";

interface Fixtures {
  /** Opens the app on a separate phone, with `session` stored on it if one is given. */
  openApp: (session?: Session) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  openApp: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const errorMessages: string[] = [];

    await provideFixture(async (session) => {
      const context = await browser.newContext({ storageState: buildStorageState(session) });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => {
        if (error.message !== STALE_LAYOUT_MESSAGE) {
          errorMessages.push(error.stack ?? error.message);
        }
      });
      page.on("console", (message) => {
        if (
          ["warning", "error"].includes(message.type()) &&
          !BROWSER_MESSAGES.test(message.text())
        ) {
          errorMessages.push(message.text());
        }
      });
      await page.goto("/");
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages).toEqual([]);
  },
});

function buildStorageState(session?: Session) {
  const localStorage = [{ name: "api-url", value: API_URL }];
  if (session) {
    localStorage.push(
      { name: "session-token", value: session.token },
      { name: "storage-encryption-key", value: randomBytes(32).toString("base64") },
    );
  }
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}
