import { screen, waitFor } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { buildMessage, buildMessagesTab } from "@/testing/builders/conversations";
import { buildFeedbackMessage } from "@/testing/builders/progress";
import { mockConversation, openConversation } from "@/testing/conversations";
import { pressControl, renderApp, waitForQueries } from "@/testing/renderApp";
import { recordRequestPaths } from "@/testing/httpServer";
import { emitEvent } from "@/testing/socketServer";

const TAB_PATH = "/students/mina/messages-tab";
const CONVERSATION_PATH = "/students/mina/conversations/grace";

beforeEach(async () => {
  mockOperation("getMessagesTab", buildMessagesTab());
  mockOperation("markFeedbackRead", { feedback_ids: ["feedback-1"] });
  mockOperation("markConversationRead");
  mockConversation();
  const paths = recordRequestPaths();
  await renderApp(buildParentAccount({ children: [buildChild(), buildChild({ id: "leo" })] }));
  await waitForRequest(paths, "/inbox");
  await pressControl("Messages", "tab");
  await screen.findByText("No feedback yet");
  await waitForQueries();
});

async function waitForRequest(paths: string[], expectedPath: string) {
  await waitFor(() => expect(paths).toContain(expectedPath));
  await waitForQueries();
}

test("feedback on the open tab costs the tab's request and the read mark", async () => {
  const results = [buildFeedbackMessage({ is_read: false })];
  mockOperation("getMessagesTab", buildMessagesTab({ results, unread_feedback_count: 1 }));
  const paths = recordRequestPaths();

  await Promise.all([
    emitEvent("student:mina", "progress.updated", { student_id: "mina" }),
    emitEvent("student:mina", "feedback.created"),
  ]);

  await waitForRequest(paths, "/students/mina/feedback/read");
  expect(paths).toEqual([TAB_PATH, "/students/mina/feedback/read"]);
});

test("a message on the open tab updates the badge with one request", async () => {
  mockOperation("getMessagesTab", buildMessagesTab({ unread_message_count: 1 }));
  const paths = recordRequestPaths();

  await emitEvent("user:grace", "conversation.changed", { student_id: "mina" });

  await screen.findByLabelText("Messages, 1 unread");
  await waitForQueries();
  expect(paths).toEqual([TAB_PATH]);
});

test("a message about a sibling requests only the account", async () => {
  const paths = recordRequestPaths();

  await emitEvent("user:grace", "conversation.changed", { student_id: "leo" });

  await waitForRequest(paths, "/me");
  expect(paths).toEqual(["/me"]);
});

test("a message in the open conversation costs its request and the read mark", async () => {
  await openConversation();
  mockConversation({ results: [buildMessage()], unread_count: 1 });
  const paths = recordRequestPaths();

  await emitEvent("user:grace", "conversation.changed", { student_id: "mina" });

  await waitForRequest(paths, `${CONVERSATION_PATH}/read`);
  expect(paths).toEqual([CONVERSATION_PATH, `${CONVERSATION_PATH}/read`]);
});
