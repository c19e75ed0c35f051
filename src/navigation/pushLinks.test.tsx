import { act, screen, waitFor } from "@testing-library/react-native";

import { type Account, NotificationType } from "@/services/generated/api.schemas";
import { disconnectApiServer } from "@/testing/apiServer";
import { buildChild, buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { createFakeAdapters } from "@/testing/fakeAdapters";
import { createFakePush } from "@/testing/fakePush";
import { openScreen, pressControl, renderApp, restartApp } from "@/testing/renderApp";
import { waitForStoredText } from "@/testing/storage";

import { navigationRef } from "./stack";

const PARENT = buildParentAccount({
  children: [buildChild(), buildChild({ id: "jun", name: "Jun Park" })],
});
const ADMIN = buildStaffAccount("admin");
const LATE_LINK = { recipient_id: "grace", type: "late", student_id: "jun", target: "2026-05-29" };
const ATTENDANCE_ROUTE = { name: "Attendance", params: { month: "2026-05" } };

const LINK_CASES = [
  ...["arrival", "departure", "late", "absent", "absence_report"].map((type) => ({
    type,
    target: "2026-05-29",
    expectedRoute: ATTENDANCE_ROUTE,
  })),
  ...["closure", "makeup", "special", "general", "term", "material"].map((type) => ({
    type,
    target: "open-day",
    expectedRoute: { name: "Notice", params: { noticeId: "open-day" } },
  })),
  { type: "closure", target: "", expectedRoute: { name: "ComingUp" } },
  { type: "timetable", target: "", expectedRoute: { name: "Notices" } },
  { type: "feedback", target: "", expectedRoute: { name: "Messages" } },
  {
    type: "message",
    target: "grace",
    expectedRoute: { name: "Conversation", params: { studentId: "jun", parentId: "grace" } },
  },
  { type: "meeting", target: "", expectedRoute: { name: "Messages" } },
  {
    type: "project",
    target: "maze",
    expectedRoute: { name: "Project", params: { studentId: "jun", projectId: "maze" } },
  },
  {
    type: "course_completion",
    target: "python",
    expectedRoute: { name: "Certificate", params: { studentId: "jun", courseId: "python" } },
  },
  {
    type: "monthly_report",
    target: "2026-05",
    expectedRoute: { name: "MonthlyReport", params: { studentId: "jun", month: "2026-05" } },
  },
  {
    type: "absence_report",
    target: "2026-05-29",
    account: ADMIN,
    expectedRoute: { name: "ParentRequests" },
  },
  { type: "meeting", target: "", account: ADMIN, expectedRoute: { name: "Meetings" } },
  {
    type: "deletion_request",
    target: "",
    account: ADMIN,
    expectedRoute: { name: "DeletionRequests" },
  },
];

async function renderWithPush(account: Account, launchLink?: object) {
  const push = createFakePush({ launchLink });
  await renderApp(account, { ...createFakeAdapters(), push });
  return (link: object) => act(async () => push.tapPush({ ...LATE_LINK, ...link }));
}

test("the second child's push opens that child's Attendance from a cold start", async () => {
  await renderWithPush(PARENT, LATE_LINK);

  await screen.findByRole("heading", { name: "Attendance" });
  expect(screen.getByRole("button", { name: "Jun Park. Switch child" })).toBeOnTheScreen();
});

test("every notification type has a link case", () => {
  const coveredTypes = new Set(LINK_CASES.map((linkCase) => linkCase.type));

  expect(coveredTypes).toEqual(new Set(Object.values(NotificationType)));
});

describe.each(LINK_CASES)("type $type opens $expectedRoute.name", (linkCase) => {
  const { type, target, account = PARENT, expectedRoute } = linkCase;
  const link = { recipient_id: account.id, type, student_id: "jun", target };

  test("from a cold start", async () => {
    await renderWithPush(account, link);

    await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
  });

  test("in the running app", async () => {
    const tapPush = await renderWithPush(account);

    await tapPush(link);

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

test("a cold start with a cached account and no network opens the linked screen", async () => {
  const adapters = await renderApp(PARENT);
  await waitForStoredText("Jun Park");
  disconnectApiServer();

  await restartApp({ ...adapters, push: createFakePush({ launchLink: LATE_LINK }) });

  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(ATTENDANCE_ROUTE));
});

test("a push for a tab closes the screens above the tabs", async () => {
  const tapPush = await renderWithPush(PARENT);
  await openScreen("Settings");

  await tapPush({});

  expect(navigationRef.getRootState().routes.map((route) => route.name)).toEqual(["Tabs"]);
});

test.each([
  ["another account", { recipient_id: "wei" }],
  ["an unlinked child", { student_id: "ava" }],
  ["an unknown type", { type: "unknown" }],
])("a push for %s opens nothing", async (_description, link) => {
  const tapPush = await renderWithPush(PARENT);

  await tapPush(link);

  expect(navigationRef.getCurrentRoute().name).toBe("Home");
});

test("an open sheet does not cover the screen that a push opens", async () => {
  const tapPush = await renderWithPush(PARENT);
  await pressControl("Mina Park. Switch child");
  await screen.findByText("Switch child");

  await tapPush({ type: "general" });

  await waitFor(() => expect(screen.queryByText("Switch child")).not.toBeOnTheScreen());
});
