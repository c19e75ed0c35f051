import { act, screen, waitFor } from "@testing-library/react-native";

import type { Account } from "@/services/generated/api.schemas";
import { buildChild, buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { createFakeAdapters } from "@/testing/fakeAdapters";
import { createFakePush } from "@/testing/fakePush";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

import { navigationRef } from "./stack";

const PARENT = buildParentAccount({
  children: [buildChild(), buildChild({ id: "jun", name: "Jun Park" })],
});
const LATE_LINK = { recipient_id: "grace", type: "late", student_id: "jun", target: "2026-05-29" };
const ATTENDANCE_ROUTE = { name: "Attendance", params: { month: "2026-05" } };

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

test.each(["arrival", "departure", "late", "absent"])("type %s opens its month", async (type) => {
  const tapPush = await renderWithPush(PARENT);

  await tapPush({ type });

  expect(navigationRef.getCurrentRoute()).toMatchObject(ATTENDANCE_ROUTE);
});

test.each(["closure", "makeup", "special", "general", "term", "material"])(
  "type %s opens its notice",
  async (type) => {
    const tapPush = await renderWithPush(PARENT);

    await tapPush({ type, target: "open-day" });

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "Notice",
      params: { noticeId: "open-day" },
    });
  },
);

test("a cancelled closure opens Coming up", async () => {
  const tapPush = await renderWithPush(PARENT);

  await tapPush({ type: "closure", target: "" });

  expect(navigationRef.getCurrentRoute().name).toBe("ComingUp");
});

test.each(["feedback", "meeting"])("type %s opens Messages", async (type) => {
  const tapPush = await renderWithPush(PARENT);

  await tapPush({ type });

  expect(navigationRef.getCurrentRoute().name).toBe("Messages");
});

test("type monthly_report opens the child's report", async () => {
  const tapPush = await renderWithPush(PARENT);

  await tapPush({ type: "monthly_report", target: "2026-05" });

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "MonthlyReport",
    params: { studentId: "jun", month: "2026-05" },
  });
});

test.each([
  ["meeting", "Meetings"],
  ["deletion_request", "DeletionRequests"],
])("type %s opens %s for staff", async (type, expectedRouteName) => {
  const tapPush = await renderWithPush(buildStaffAccount("admin"));

  await tapPush({ recipient_id: "daniel", type });

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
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

  await waitFor(() => expect(screen.queryByText("Switch child")).toBeNull());
});
