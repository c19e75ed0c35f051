import { screen } from "@testing-library/react-native";

import type { FeedbackMessage } from "@/services/generated/api.schemas";
import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildMessage, buildMessagesTab } from "@/testing/builders/conversations";
import { buildFeedbackMessage } from "@/testing/builders/progress";
import { pressControl, renderApp, waitForQueries } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

function mockFeed(overrides: Partial<FeedbackMessage> = {}) {
  const results = [buildFeedbackMessage(overrides)];
  const unreadCount = results.filter((feedback) => !feedback.is_read).length;
  mockOperation(
    "getMessagesTab",
    buildMessagesTab({ results, unread_feedback_count: unreadCount }),
  );
}

describe("with unread feedback", () => {
  let readRequests;

  beforeEach(async () => {
    readRequests = mockOperation("markFeedbackRead", () => {
      mockOperation("getAccount", buildParentAccount());
      mockFeed();
      return { feedback_ids: ["feedback-1"] };
    });
    await renderApp(buildParentAccount({ unread_feedback_counts: { mina: 1 } }));
  });

  test("opening Messages clears the tab's badge", async () => {
    mockFeed({ is_read: false });

    await pressControl("Messages, 1 unread", "tab");

    expect(await screen.findByLabelText("Messages")).toBeSelected();
  });

  test("a feed that fails to load marks nothing as read", async () => {
    mockOperation("getMessagesTab", buildErrorResponse(500));

    await pressControl("Messages, 1 unread", "tab");
    await screen.findByText("We couldn’t load Mina Park’s feedback");

    expect(readRequests).toEqual([]);
  });
});

test("the tab's badge adds unread feedback and messages", async () => {
  const counts = { unread_feedback_counts: { mina: 1 }, unread_message_counts: { mina: 2 } };

  await renderApp(buildParentAccount(counts));

  expect(await screen.findByLabelText("Messages, 3 unread")).toBeOnTheScreen();
});

test("the conversation's row previews an unread message", async () => {
  const { sender_id, sender_name, created_at } = buildMessage();
  const lastMessage = { sender_id, sender_name, created_at, text: "Draw\nshapes." };
  const tab = buildMessagesTab({ last_message: lastMessage, unread_message_count: 1 });
  mockOperation("getMessagesTab", tab);
  await renderApp(buildParentAccount());

  await pressControl(/^Messages/, "tab");

  await screen.findByText("Daniel Oh: Draw shapes.");
  expect(screen.getByText("1 new")).toBeOnTheScreen();
});

describe("with the feed open", () => {
  beforeEach(async () => {
    mockFeed();
    await renderApp(buildParentAccount());
    await pressControl("Messages", "tab");
    await screen.findByText("Mina found the bug by herself.");
    // The tab shows its prefetched data while it refetches.
    await waitForQueries();
  });

  test("a feedback event shows the new comment", async () => {
    mockFeed({ id: "feedback-2", comment: "Loops clicked today." });

    await emitEvent("student:mina", "feedback.created");

    expect(await screen.findByText("Loops clicked today.")).toBeOnTheScreen();
  });

  test("one press thanks the teacher", async () => {
    const requests = mockOperation("sendThanks");
    mockFeed({ is_thanked: true });

    await pressControl("Say thanks");

    await screen.findByText("You said thanks");
    expect(requests[0].pathParameters).toEqual({ feedback_id: "feedback-1" });
  });

  test("Say thanks is disabled while offline", async () => {
    disconnectApiServer();

    await pressControl("Say thanks");

    await screen.findByText(/^Offline — /);
    expect(screen.getByRole("button", { name: "Say thanks" })).toBeDisabled();
  });
});

test.each(["comment", "strengths", "improvements"])(
  "a link in %s opens in the viewer",
  async (fieldName) => {
    mockFeed({ [fieldName]: "Try www.example.com/loops" });
    const { viewer } = await renderApp(buildParentAccount());
    await pressControl("Messages", "tab");

    await pressControl("www.example.com/loops", "link");

    expect(viewer.openUrl).toHaveBeenCalledWith("https://www.example.com/loops");
  },
);
