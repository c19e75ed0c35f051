import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildToday } from "@/testing/builders/attendance";
import { buildConversationSummary } from "@/testing/builders/conversations";
import { pressControl, renderApp } from "@/testing/renderApp";

const DISMISSED_CONVERSATION = buildConversationSummary({
  id: "conversation-2",
  student_id: "leo",
  student_name: "Leo Park",
  is_unanswered: false,
  is_dismissed: true,
});

beforeEach(async () => {
  mockOperation("getToday", { ...buildToday(), unanswered_conversation_count: 1 });
  mockOperation("getParentRequests", {
    waiting_count: 1,
    absence_reports: [],
    meeting_requests: [],
    results: [buildConversationSummary(), DISMISSED_CONVERSATION],
    next_cursor: null,
  });
  await renderApp(buildStaffAccount("admin"));
  await pressControl("From parents, 1 waiting");
  await screen.findByText("Unanswered");
});

test("Waiting omits a conversation that needs no answer", () => {
  expect(screen.queryByText("Leo Park")).not.toBeOnTheScreen();
});

test("Messages offers to mark that conversation as unanswered", async () => {
  const requests = mockOperation("undoConversationDismissal");
  await pressControl("Messages", "radio");

  await pressControl(/^Mark unanswered/);

  await screen.findByText("Mark removed");
  expect(requests[0].pathParameters).toEqual({ student_id: "leo", parent_id: "grace" });
});

test("No answer needed can be undone from the snackbar", async () => {
  mockOperation("dismissConversation");
  const requests = mockOperation("undoConversationDismissal");
  await pressControl(/^No answer needed/);

  await pressControl("Undo");

  await screen.findByText("Mark removed");
  expect(requests[0].pathParameters).toEqual({ student_id: "mina", parent_id: "grace" });
});
