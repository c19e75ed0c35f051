import type {
  ConversationPage,
  ConversationSummary,
  Message,
  MessagesTab,
} from "@/services/generated/api.schemas";

export const CONVERSATION_KEY = { studentId: "mina", parentId: "grace" };

const CONVERSATION_FIELDS = {
  student_id: "mina",
  student_name: "Mina Park",
  parent_id: "grace",
  parent_name: "Grace Park",
  last_number: 1,
  is_unanswered: false,
  unread_count: 0,
};

/** Returns a message from the teacher. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: "answer",
    sender_id: "daniel",
    sender_name: "Daniel Oh",
    text: "Draw shapes with the turtle.",
    created_at: "2026-06-01T19:40:00+09:00",
    is_from_parent: false,
    is_read: false,
    is_removed: false,
    quoted_feedback: null,
    quoted_project: null,
    ...overrides,
  };
}

export function buildParentMessage(overrides: Partial<Message> = {}): Message {
  return buildMessage({
    id: "question",
    sender_id: "grace",
    sender_name: "Grace Park",
    text: "Can we practise at home?",
    created_at: "2026-06-01T19:12:00+09:00",
    is_from_parent: true,
    ...overrides,
  });
}

export function buildConversationPage(overrides: Partial<ConversationPage> = {}): ConversationPage {
  return {
    ...CONVERSATION_FIELDS,
    has_teacher: true,
    is_parent_reader: true,
    next_opening_at: null,
    draft_quote_text: null,
    results: [],
    next_cursor: null,
    ...overrides,
  };
}

/** Returns an unanswered conversation. */
export function buildConversationSummary(
  overrides: Partial<ConversationSummary> = {},
): ConversationSummary {
  const { sender_id, sender_name, text, created_at } = buildParentMessage();
  return {
    ...CONVERSATION_FIELDS,
    id: "conversation-1",
    is_unanswered: true,
    is_dismissed: false,
    last_message: { sender_id, sender_name, text, created_at },
    ...overrides,
  };
}

export function buildMessagesTab(overrides: Partial<MessagesTab> = {}): MessagesTab {
  return {
    last_message: null,
    unread_message_count: 0,
    meetings: { meetings: [], latest_alert: null },
    unread_feedback_count: 0,
    results: [],
    next_cursor: null,
    ...overrides,
  };
}
