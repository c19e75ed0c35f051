import { create } from "zustand";

export type ConversationKey = { studentId: string; parentId: string };

/** The record to which a message replies. Only `kind` and `id` are sent. */
export interface Quote {
  kind: "feedback" | "project";
  id: string;
  text: string;
}

/** A message that the server has not acknowledged. Every attempt sends the same `id`. */
export interface UnsentMessage {
  id: string;
  text: string;
  quote: Quote | null;
  isSending: boolean;
  /** The server's message, if it refused the last attempt. */
  refusal: string | null;
}

interface DraftValues {
  text: string;
  quote: Quote | null;
  unsentMessages: UnsentMessage[];
}

export type MessageDraft = DraftValues & ConversationKey & { savedAt: number };

const EMPTY_DRAFT: DraftValues = { text: "", quote: null, unsentMessages: [] };

export const useMessageDraftStore = create<{ drafts: MessageDraft[] }>(() => ({ drafts: [] }));

export function useDraftValue<Name extends keyof DraftValues>(key: ConversationKey, name: Name) {
  return useMessageDraftStore(({ drafts }) => findDraft(drafts, key)[name]);
}

export function setDraftText(key: ConversationKey, text: string): void {
  updateDraft(key, () => ({ text }));
}

/** Returns the ids of the records that the composer and the unsent messages quote. */
export function listQuoteIds(key: ConversationKey): string[] {
  const draft = findDraft(useMessageDraftStore.getState().drafts, key);
  return [...new Set([draft, ...draft.unsentMessages].flatMap(({ quote }) => quote?.id ?? []))];
}

/** Gives every quote of the record `quoteId` its current `text`. Null removes those quotes. */
export function updateQuotes(quoteId: string, text: string | null): void {
  function updateQuote<Item extends { quote: Quote | null }>(item: Item): Item {
    if (item.quote?.id !== quoteId) {
      return item;
    }
    return { ...item, quote: text === null ? null : { ...item.quote, text } };
  }

  useMessageDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => ({
      ...updateQuote(draft),
      unsentMessages: draft.unsentMessages.map(updateQuote),
    })),
  }));
}

export function setDraftQuote(key: ConversationKey, quote: Quote | null): void {
  updateDraft(key, () => ({ quote }));
}

/** Empties the composer in the same update, so that storage never has the text twice or not at all. */
export function addUnsentMessage(key: ConversationKey, message: UnsentMessage): void {
  updateDraft(key, ({ unsentMessages }) => ({
    ...EMPTY_DRAFT,
    unsentMessages: [...unsentMessages, message],
  }));
}

export function replaceUnsentMessage(key: ConversationKey, message: UnsentMessage): void {
  updateDraft(key, ({ unsentMessages }) => ({
    unsentMessages: unsentMessages.map((item) => (item.id === message.id ? message : item)),
  }));
}

export function removeUnsentMessage(key: ConversationKey, messageId: string): void {
  updateDraft(key, ({ unsentMessages }) => ({
    unsentMessages: unsentMessages.filter(({ id }) => id !== messageId),
  }));
}

export function discardMessageDraft(key: ConversationKey): void {
  updateDraft(key, () => EMPTY_DRAFT);
}

export function clearMessageDrafts(): void {
  useMessageDraftStore.setState({ drafts: [] });
}

function updateDraft(
  key: ConversationKey,
  getChanges: (values: DraftValues) => Partial<DraftValues>,
): void {
  useMessageDraftStore.setState(({ drafts }) => {
    const values = findDraft(drafts, key);
    const draft = { ...key, ...values, ...getChanges(values), savedAt: Date.now() };
    const isEmpty = draft.text === "" && draft.quote === null && draft.unsentMessages.length === 0;
    const otherDrafts = drafts.filter((item) => !isSameConversation(item, key));
    return { drafts: isEmpty ? otherDrafts : [...otherDrafts, draft] };
  });
}

function findDraft(drafts: MessageDraft[], key: ConversationKey): DraftValues {
  return drafts.find((draft) => isSameConversation(draft, key)) ?? EMPTY_DRAFT;
}

function isSameConversation(first: ConversationKey, second: ConversationKey): boolean {
  return first.studentId === second.studentId && first.parentId === second.parentId;
}
