import { screen, waitFor } from "@testing-library/react-native";

import {
  buildErrorResponse,
  createDeferredReply,
  disconnectApiServer,
  mockOperation,
} from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildMessagesTab, buildParentMessage } from "@/testing/builders/conversations";
import { buildFeedbackMessage } from "@/testing/builders/progress";
import { buildProject } from "@/testing/builders/projects";
import {
  mockConversation,
  openConversation,
  readStoredMessageDrafts,
  renderConversation,
} from "@/testing/conversations";
import {
  enterText,
  openScreen,
  pressControl,
  refetchScreen,
  renderApp,
  restartApp,
  waitForQueries,
} from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

const SIBLING_KEY = { studentId: "leo", parentId: "grace" };

function mockAcceptance() {
  return mockOperation("sendMessage", ({ body }) => {
    const message = buildParentMessage({ id: body.id, text: body.text });
    mockConversation({ results: [message] });
    return message;
  });
}

async function sendText(text: string) {
  await enterText("Message", text);
  await pressControl("Send");
}

describe("in an open conversation", () => {
  let adapters;

  beforeEach(async () => {
    adapters = await renderConversation();
  });

  async function restartAfterStoring(text: string) {
    await waitFor(async () => expect(await readStoredMessageDrafts()).toContain(text));
    await restartApp(adapters);
    await openConversation();
  }

  test("Send moves the text from the composer to the list at once", async () => {
    mockOperation("sendMessage", createDeferredReply().getReply);

    await sendText("Hello");

    await screen.findByText("Sending…");
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  test("a sent message stays on screen if the refetch fails", async () => {
    mockOperation("sendMessage", ({ body }) => buildParentMessage({ id: body.id, text: "Hello" }));
    mockOperation("getConversation", buildErrorResponse(500));

    await sendText("Hello");

    await screen.findByText(/^Couldn’t refresh/);
    expect(screen.getByText("19:12 · Sent")).toBeOnTheScreen();
  });

  test("a second message waits for the response to the first", async () => {
    const requests = mockOperation("sendMessage", createDeferredReply().getReply);

    await sendText("First");
    await sendText("Second");

    await refetchScreen();
    expect(requests.map(({ body }) => body.text)).toEqual(["First"]);
  });

  test("a queued message keeps its conversation when another one opens", async () => {
    const { getReply, resolveReply } = createDeferredReply();
    const requests = mockOperation("sendMessage", getReply);
    // A cached conversation opens without a skeleton, which would unmount the composer.
    await openScreen("Conversation", SIBLING_KEY);
    await waitForQueries();
    await openConversation();
    await sendText("First");
    await sendText("Second");

    await openScreen("Conversation", SIBLING_KEY);
    resolveReply(buildErrorResponse(500));

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1].pathParameters.student_id).toBe("mina");
  });

  test("a failure after the screen has closed shows a snackbar that opens it", async () => {
    const { getReply, resolveReply } = createDeferredReply();
    mockOperation("sendMessage", getReply);
    await sendText("Hello");
    await pressControl("Back");

    resolveReply(buildErrorResponse(500));
    await screen.findByText("Your message wasn’t sent");
    await pressControl("Open");

    expect(await screen.findByRole("button", { name: "Send again" })).toBeOnTheScreen();
  });

  test("Send again repeats the id of the failed attempt", async () => {
    const failedRequests = mockOperation("sendMessage", buildErrorResponse(500));
    await sendText("Hello");
    await screen.findByText("Not sent");
    const requests = mockAcceptance();

    await pressControl("Send again");

    await screen.findByText("19:12 · Sent");
    expect(requests[0].body).toEqual(failedRequests[0].body);
  });

  test("a message whose response was lost is shown once", async () => {
    mockOperation("sendMessage", ({ body }) => {
      mockConversation({ results: [buildParentMessage({ id: body.id, text: "Hello" })] });
      return buildErrorResponse(500);
    });

    await sendText("Hello");

    await screen.findByText("19:12 · Sent");
    expect(screen.getAllByText("Hello")).toHaveLength(1);
  });

  test("a refusal at the rate limit shows its reason and keeps the text", async () => {
    const message = "You can send 60 messages an hour.";
    mockOperation("sendMessage", buildErrorResponse(429, { message }));

    await sendText("Hello");

    await screen.findByText(message);
    expect(screen.getByText("Hello")).toBeOnTheScreen();
  });

  test("Discard removes a failed message", async () => {
    mockOperation("sendMessage", buildErrorResponse(500));
    await sendText("Hello");

    await pressControl("Discard");
    await pressControl("Discard message");

    expect(await screen.findByText("No messages yet")).toBeOnTheScreen();
  });

  test("the draft persists after a restart", async () => {
    await enterText("Message", "Half a thought");

    await restartAfterStoring("Half a thought");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
  });

  test("a message that a restart interrupts can be sent again", async () => {
    mockOperation("sendMessage", createDeferredReply().getReply);
    await sendText("Hello");

    await restartAfterStoring('"isSending":true');

    expect(await screen.findByRole("button", { name: "Send again" })).toBeOnTheScreen();
  });

  test("2,000 emoji can be sent", async () => {
    await enterText("Message", "🐢".repeat(2000));

    expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
  });

  test("2,001 characters disable Send with a reason", async () => {
    await enterText("Message", "a".repeat(2001));

    await screen.findByText("Use 2,000 characters or fewer. This has 2,001.");
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("Send is disabled while offline", async () => {
    await enterText("Message", "Hello");
    disconnectApiServer();

    await refetchScreen();

    await screen.findByText(/^Offline — /);
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });
});

describe("after Reply on feedback", () => {
  let requests;

  beforeEach(async () => {
    requests = mockAcceptance();
    mockConversation({ draft_quote_text: "Mina found the bug by herself." });
    mockOperation("getMessagesTab", buildMessagesTab({ results: [buildFeedbackMessage()] }));
    await renderApp(buildParentAccount());
    await pressControl("Messages", "tab");
    await pressControl("Reply");
  });

  test("the message quotes the feedback by its id", async () => {
    await sendText("How?");

    await screen.findByText("19:12 · Sent");
    expect(requests[0].body).toEqual({
      id: expect.any(String),
      text: "How?",
      quoted_feedback_id: "feedback-1",
    });
  });

  test("the draft's quote disappears with its feedback", async () => {
    await screen.findByRole("button", { name: "Remove the quote" });
    mockConversation({ draft_quote_text: null });

    await refetchScreen();

    expect(screen.queryByRole("button", { name: "Remove the quote" })).not.toBeOnTheScreen();
  });

  test("an unsent message's quote disappears with its feedback", async () => {
    mockOperation("sendMessage", buildErrorResponse(500));
    await sendText("How?");
    await screen.findByText("Send again");
    mockConversation({ draft_quote_text: null });

    await refetchScreen();

    await waitFor(async () => expect(await readStoredMessageDrafts()).not.toContain("Mina found"));
  });

  test("the feedback's deletion removes the quote of a closed conversation", async () => {
    await screen.findByRole("button", { name: "Remove the quote" });
    await pressControl("Back");

    await emitEvent("student:mina", "progress.updated", { deleted_id: "feedback-1" });

    await waitFor(async () => expect(await readStoredMessageDrafts()).not.toContain("Mina found"));
  });

  test("the quote can be removed", async () => {
    await pressControl("Remove the quote");

    await sendText("How?");

    await screen.findByText("19:12 · Sent");
    expect(requests[0].body).toEqual({ id: expect.any(String), text: "How?" });
  });
});

test("Reply on a project quotes it by its id", async () => {
  const requests = mockAcceptance();
  mockConversation({ draft_quote_text: "Maze Runner" });
  mockOperation("getProject", buildProject());
  await renderApp(buildParentAccount());
  await openScreen("Project", { studentId: "mina", projectId: "maze" });
  await pressControl("Reply");

  await sendText("Wonderful!");

  await screen.findByText("19:12 · Sent");
  expect(requests[0].body).toMatchObject({ quoted_project_id: "maze" });
});
