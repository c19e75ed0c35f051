import { test as base, type BrowserContext, expect, type Page } from "@playwright/test";
import { randomBytes } from "node:crypto";

import type { Session } from "./accounts";
import { API_URL, APP_URL } from "./environment";
import { recordAppServerErrors, recordPageErrors, recordTestServerErrors } from "./errors";

interface Fixtures {
  /** Opens the app on a separate phone, with `session` stored on it if one is given. */
  openApp: (session?: Session) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  openApp: [
    async ({ browser }, provideFixture) => {
      const contexts: BrowserContext[] = [];
      const errorMessages: string[] = [];
      const stopRecording = recordTestServerErrors(errorMessages);

      await provideFixture(async (session) => {
        const context = await browser.newContext({ storageState: buildStorageState(session) });
        contexts.push(context);
        recordAppServerErrors(context, errorMessages);
        const page = await context.newPage();
        recordPageErrors(page, errorMessages);
        await page.goto("/");
        return page;
      });

      await Promise.all(contexts.map((context) => context.close()));
      stopRecording();
      expect(errorMessages).toEqual([]);
    },
    // An automatic fixture also covers the API calls of hooks and of tests that open no app.
    { auto: true },
  ],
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
