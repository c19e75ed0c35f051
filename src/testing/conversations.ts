import { screen } from "@testing-library/react-native";

import { encryptedStorage } from "@/services/encryptedStorage";
import type { ConversationPage } from "@/services/generated/api.schemas";

import { mockOperation } from "./apiServer";
import { buildParentAccount } from "./builders/accounts";
import { buildConversationPage, CONVERSATION_KEY } from "./builders/conversations";
import { openScreen, renderApp, waitForQueries } from "./renderApp";

export function mockConversation(overrides: Partial<ConversationPage> = {}): void {
  mockOperation("getConversation", buildConversationPage(overrides));
}

export async function renderConversation(
  overrides: Partial<ConversationPage> = {},
  account = buildParentAccount(),
) {
  mockConversation(overrides);
  const adapters = await renderApp(account);
  await openConversation();
  return adapters;
}

export async function openConversation(): Promise<void> {
  await openScreen("Conversation", CONVERSATION_KEY);
  await screen.findByText(/^About Mina/);
  await waitForQueries();
}

export async function readStoredMessageDrafts(): Promise<string> {
  return (await encryptedStorage.getItem("message-drafts")) ?? "";
}
