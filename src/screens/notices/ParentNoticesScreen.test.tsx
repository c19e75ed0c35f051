import { screen, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/stack";
import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { buildInboxItem, buildNotice } from "@/testing/builders/notices";
import { pressControl, renderApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

const notice = buildNotice({ attachments: [{ id: "map", name: "map.pdf", size: 2048 }] });

function mockInbox(...results) {
  return mockOperation("getInbox", { results, next_cursor: null });
}

async function openNotices(accountFields = {}) {
  const adapters = await renderApp(buildParentAccount(accountFields));
  await pressControl(/^Notices/, "tab");
  return adapters;
}

beforeEach(() => {
  mockInbox(buildInboxItem(notice));
  mockOperation("getNotice", notice);
  mockOperation("markNoticeRead");
});

test("a filter requests its type", async () => {
  const requests = mockInbox();
  await openNotices();

  await pressControl("Closure", "radio");

  await screen.findByText("No notices of this type");
  expect(requests.at(-1).query).toEqual({ type: "closure" });
});

test("a filter applies to the saved notices while offline", async () => {
  const termNotice = buildNotice({ id: "term", type: "term", title: "Autumn term" });
  mockInbox(buildInboxItem(notice), buildInboxItem(termNotice));
  await openNotices();
  await screen.findByText("Autumn term");
  disconnectApiServer();

  await pressControl("New term", "radio");

  await screen.findByText(/^Offline/);
  expect(screen.getByText(/Autumn term|Pick-up moves/)).toHaveTextContent("Autumn term");
});

test("the feed of all children is under no single child's avatar", async () => {
  await openNotices({ children: [buildChild(), buildChild({ id: "jun", name: "Jun Park" })] });

  await screen.findByText("Pick-up moves");
  expect(screen.queryByRole("button", { name: /Switch child/ })).not.toBeOnTheScreen();
});

test("a link in a notice opens in the viewer", async () => {
  mockOperation("getNotice", { ...notice, body: "Sign up at https://example.com/camp." });
  const { viewer } = await openNotices();
  await pressControl(/Pick-up moves/);

  await pressControl("https://example.com/camp", "link");

  expect(viewer.openUrl).toHaveBeenCalledWith("https://example.com/camp");
});

test("a new notice appears after its event", async () => {
  mockInbox();
  await openNotices();
  await screen.findByText("No notices yet");

  mockInbox(buildInboxItem());
  await emitEvent("user:grace", "notice.created");

  expect(await screen.findByText("Pick-up moves")).toBeOnTheScreen();
});

test("the feed shows while only a sibling has consent", async () => {
  const children = [buildChild({ consent_status: "withdrawn" }), buildChild({ id: "jun" })];

  await openNotices({ children });

  expect(await screen.findByText("Pick-up moves")).toBeOnTheScreen();
});

test("Mark all read clears the tab's badge", async () => {
  mockOperation("markInboxRead", () => void mockOperation("getAccount", buildParentAccount()));
  await openNotices({ unread_notice_count: 1 });
  await screen.findByLabelText("Notices, 1 unread");

  await pressControl("Mark all read");

  await screen.findByText("All marked as read");
  await waitFor(() => expect(screen.queryByLabelText("Notices, 1 unread")).not.toBeOnTheScreen());
});

test("an alert opens the attendance of its child and month", async () => {
  const alert = {
    id: "late",
    type: "late",
    title: "Jun Park arrived late",
    body: "Arrived 16:15 for the 16:00 class.",
    student_id: "jun",
    target: "2026-05-27",
    created_at: "2026-05-27T16:15:00+09:00",
  };
  mockInbox({ ...buildInboxItem(), id: "late", is_read: true, notice: null, alert });
  await openNotices({ children: [buildChild(), buildChild({ id: "jun", name: "Jun Park" })] });

  await pressControl(/arrived late/);

  expect(await screen.findByText("Jun Park")).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "Attendance",
    params: { month: "2026-05" },
  });
});

test("opening a notice marks it as read", async () => {
  const requests = mockOperation("markNoticeRead");
  await openNotices();

  await pressControl(/Pick-up moves/);

  await waitFor(() =>
    expect(requests).toMatchObject([{ pathParameters: { notice_id: "pick-up" } }]),
  );
});

test("an attachment opens its signed link in the viewer", async () => {
  mockOperation("getAttachmentLink", { url: "https://academy.example/files/token" });
  const { viewer } = await openNotices();
  await pressControl(/Pick-up moves/);

  await pressControl(/^map\.pdf/);

  await waitFor(() =>
    expect(viewer.openUrl).toHaveBeenCalledWith("https://academy.example/files/token"),
  );
});

test("a listed notice opens offline", async () => {
  await openNotices();
  await screen.findByText("Pick-up moves");
  disconnectApiServer();

  await pressControl(/Pick-up moves/);

  await screen.findByText(/^Offline — updated/);
  expect(screen.getByText("Helen Cho · 1 June 2026")).toBeOnTheScreen();
});

test("a deleted notice says that it was removed", async () => {
  mockOperation("getNotice", buildErrorResponse(404));
  await openNotices();

  await pressControl(/Pick-up moves/);

  expect(await screen.findByText("This notice was removed")).toBeOnTheScreen();
});

test("a long timetable message is shown in full", async () => {
  const body = "Cancelled: Python Beginner A. Wed 3 June, 16:00 – 18:00.".repeat(5);
  const message = {
    title: "Timetable change for Mina Park",
    body,
    created_at: notice.published_at,
  };
  mockInbox({ ...buildInboxItem(), notice: null, timetable_message: message });

  await openNotices();

  expect(await screen.findByText(body)).toBeOnTheScreen();
});
