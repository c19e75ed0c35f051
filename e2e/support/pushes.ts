import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import { sendRequest } from "@/services/httpClient";

import type { Session } from "./accounts";
import { API_URL } from "./environment";

interface Push {
  type: string;
  title: string;
  body: string;
  link: object;
}

/** Gives `session` a push device, as the app does when it opens with permission. */
export function registerPushDevice(session: Session) {
  return api.registerPushDevice({ token: randomUUID(), platform: "ios" }, session.options);
}

/** Returns the pushes sent to the user of `session`, newest first. Poll it: a worker sends them. */
export function fetchPushes(session: Pick<Session, "email">) {
  return sendRequest<Push[]>({ url: `${API_URL}/dev/pushes`, params: { to: session.email } });
}

export async function fetchPushTitles(session: Pick<Session, "email">) {
  const pushes = await fetchPushes(session);
  return pushes.map((push) => push.title);
}

/** Restarts the app as a tap on `push` does. */
export async function launchFromPush(page: Page, push: Push) {
  // An app that is still starting would consume an item that is stored before the reload.
  await page.evaluate(
    (link) => addEventListener("pagehide", () => localStorage.setItem("tapped-push", link)),
    JSON.stringify(push.link),
  );
  await page.reload();
}

/** Restarts the app on a phone that has not been asked for push permission. */
export async function resetPushPermission(page: Page) {
  await page.evaluate(() => localStorage.setItem("push-permission", "requestable"));
  await page.reload();
}
