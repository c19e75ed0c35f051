import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildMessage, buildParentMessage } from "@/testing/builders/conversations";
import { mockConversation, openConversation, renderConversation } from "@/testing/conversations";
import { pressControl, refetchScreen, renderApp, restartApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";
import { waitForStoredText } from "@/testing/storage";

const ANSWER = buildMessage();
const QUESTION = buildParentMessage();

test.each([
  [true, "Mina Park’s teachers and the front desk read this."],
  [false, "The front desk reads this. So will Mina Park’s future teachers."],
])("with has_teacher %s, the screen says: %s", async (hasTeacher, expectedText) => {
  await renderConversation({ has_teacher: hasTeacher });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("outside message hours, the parent sees when the academy is notified", async () => {
  await renderConversation({ next_opening_at: "2026-06-02T09:00:00+09:00" });

  expect(screen.getByText("The academy will be notified at 09:00.")).toBeOnTheScreen();
});

test("each day has one separator", async () => {
  const olderMessage = buildMessage({ id: "older", created_at: "2026-05-29T23:59:00+09:00" });

  await renderConversation({ results: [ANSWER, QUESTION, olderMessage] });

  expect(screen.getAllByText(/^(Mon 1 June|Fri 29 May)$/)).toHaveLength(2);
});

test("a message of a deleted account has no name", async () => {
  await renderConversation({ results: [buildMessage({ sender_id: null, sender_name: null })] });

  expect(screen.getByText("Former staff member · 19:40")).toBeOnTheScreen();
});

test("a link in a message opens in the viewer", async () => {
  const { viewer } = await renderConversation({
    results: [buildMessage({ text: "Try www.example.com/loops" })],
  });

  await pressControl("www.example.com/loops", "link");

  expect(viewer.openUrl).toHaveBeenCalledWith("https://www.example.com/loops");
});

test("a receipt changes Sent to Read", async () => {
  await renderConversation({ results: [QUESTION] });
  await screen.findByText("19:12 · Sent");
  mockConversation({ results: [{ ...QUESTION, is_read: true }] });

  await emitEvent("user:grace", "receipt.changed", { student_id: "mina" });

  expect(await screen.findByText("19:12 · Read")).toBeOnTheScreen();
});

test("opening the conversation marks its loaded messages as read", async () => {
  const requests = mockOperation("markConversationRead");

  await renderConversation({ results: [ANSWER], last_number: 7, unread_count: 1 });

  await waitFor(() => expect(requests[0].body).toEqual({ last_number: 7 }));
});

test("a message that arrives while the list is scrolled up stays unread", async () => {
  const requests = mockOperation("markConversationRead");
  await renderConversation({ results: [QUESTION] });
  fireEvent.scroll(screen.getByText(QUESTION.text), {
    nativeEvent: {
      contentOffset: { y: 400 },
      contentSize: { height: 2000 },
      layoutMeasurement: { height: 600 },
    },
  });
  mockConversation({ results: [ANSWER, QUESTION], last_number: 2, unread_count: 1 });

  await emitEvent("user:grace", "conversation.changed", { student_id: "mina" });
  await screen.findByText("New message");
  await refetchScreen();

  expect(requests).toEqual([]);
});

test("the prefetch marks nothing as read", async () => {
  const requests = mockOperation("markConversationRead");
  mockConversation({ results: [ANSWER], unread_count: 1 });

  await renderApp(buildParentAccount());

  await waitForStoredText(ANSWER.text);
  expect(requests).toEqual([]);
});

test("scrolling to the oldest message loads the next page", async () => {
  await renderConversation({ results: [ANSWER], next_cursor: "2" });
  mockConversation({ results: [QUESTION] });

  fireEvent(screen.getByText(ANSWER.text), "endReached");

  await screen.findByText(QUESTION.text);
  expect(screen.getByText(ANSWER.text)).toBeOnTheScreen();
});

test("a conversation that was never opened is readable offline", async () => {
  mockConversation({ results: [ANSWER] });
  const adapters = await renderApp(buildParentAccount());
  await waitForStoredText(ANSWER.text);
  disconnectApiServer();
  await restartApp(adapters);

  await openConversation();

  await screen.findByText(/^Offline — updated/);
  expect(screen.getByText(ANSWER.text)).toBeOnTheScreen();
});

test("the sender removes a message after a confirmation", async () => {
  await renderConversation({ results: [QUESTION] });
  const requests = mockOperation("removeMessage");
  mockConversation({ results: [{ ...QUESTION, text: "", is_removed: true }] });

  fireEvent(screen.getByText(QUESTION.text), "longPress");
  await pressControl("Remove");
  await pressControl("Remove message");

  await screen.findByText("Message removed");
  expect(requests[0].pathParameters).toEqual({ message_id: "question" });
});

test("a screen reader can start the removal from the caption", async () => {
  await renderConversation({ results: [QUESTION] });

  fireEvent(screen.getByText("19:12 · Sent"), "accessibilityAction");

  expect(await screen.findByText("Remove this message?")).toBeOnTheScreen();
});

describe("for staff", () => {
  const ADMIN = { ...buildStaffAccount("admin"), id: "helen" };

  test("a colleague's message shows its sender and its status", async () => {
    await renderConversation({ results: [ANSWER] }, ADMIN);

    expect(screen.getByText("Daniel Oh · 19:40 · Sent")).toBeOnTheScreen();
  });

  test("No answer needed covers the loaded messages", async () => {
    const requests = mockOperation("dismissConversation");
    await renderConversation({ results: [QUESTION], last_number: 3, is_unanswered: true }, ADMIN);

    await pressControl("No answer needed");

    await screen.findByText("Marked as needing no answer");
    expect(requests[0].body).toEqual({ last_number: 3 });
  });

  test("the reason replaces the composer after a withdrawal", async () => {
    await renderConversation({ is_parent_reader: false }, ADMIN);

    await screen.findByText(/because their consent has ended/);
    expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
  });
});
