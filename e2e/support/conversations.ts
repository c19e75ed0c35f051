import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";

import type { Session } from "./accounts";
import { enterText, openTab, pressControl } from "./actions";

export async function postParentMessage(parent: Session, studentId: string, text: string) {
  const { id: parentId } = await api.getAccount(parent.options);
  return api.sendMessage(studentId, parentId, { id: randomUUID(), text }, parent.options);
}

export async function openParentConversation(page: Page) {
  await openTab(page, "Messages");
  await pressControl(page, /^Ask the academy/);
}

export async function sendMessage(page: Page, text: string) {
  await enterText(page, "Message", text);
  await pressControl(page, "Send");
}
