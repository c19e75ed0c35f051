import { act, screen } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildAdminOverview } from "@/testing/builders/academyMonth";
import { buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import {
  buildAttendanceDay,
  buildAttendanceMonth,
  buildTimestamp,
  buildToday,
  buildTodayLesson,
} from "@/testing/builders/attendance";
import { buildHome } from "@/testing/builders/progress";
import { pressControl, refetchScreen, renderApp } from "@/testing/renderApp";

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;
const OPEN_CHECK_IN = buildAttendanceDay({
  phase: "running",
  status: "present",
  arrived_at: buildTimestamp("15:56"),
});

async function stayOfflineForTwoDays() {
  disconnectApiServer();
  await refetchScreen();
  await act(async () => {
    queryClient.setQueriesData({}, (data) => data, { updatedAt: Date.now() - TWO_DAYS_MS });
  });
  await screen.findByText(/^Offline — updated \w+ \d+/);
}

test("Home does not show a saved check-in as live", async () => {
  const status = { today: OPEN_CHECK_IN, next_lesson: null };
  mockOperation("getHome", buildHome({ current_status: status }));
  await renderApp(buildParentAccount());
  await screen.findByText("Live");

  await stayOfflineForTwoDays();

  expect(screen.queryAllByText(/^(Live|At the academy)$/)).toEqual([]);
});

test("Attendance gives the time at which the child was in class", async () => {
  mockOperation("getAttendanceMonth", buildAttendanceMonth({ days: [OPEN_CHECK_IN] }));
  await renderApp(buildParentAccount());
  await pressControl("Attendance", "tab");
  await screen.findByText("In class now");

  await stayOfflineForTwoDays();

  expect(screen.getByText(/^In class at \d\d:\d\d$/)).toBeOnTheScreen();
});

test("the roster of an earlier day is not titled Today", async () => {
  mockOperation("getToday", buildToday(buildTodayLesson()));
  await renderApp(buildStaffAccount("teacher"));
  await screen.findByText("Python Beginner A");

  await stayOfflineForTwoDays();

  expect(screen.getByRole("heading", { name: "Last known" })).toBeOnTheScreen();
});

describe("Admin", () => {
  beforeEach(async () => {
    mockOperation(
      "getAdminOverview",
      buildAdminOverview({
        setup: null,
        deletion_requests: { pending_count: 1, days_left: 10 },
        cutoff: { last_run_at: buildTimestamp("15:00"), is_running: true, absent_today_count: 0 },
      }),
    );
    await renderApp(buildStaffAccount("admin"));
    await pressControl(/^Admin/, "tab");
    await screen.findByText("10 days left");
    await stayOfflineForTwoDays();
  });

  test("a deadline keeps counting down", () => {
    expect(screen.getByText("8 days left")).toBeOnTheScreen();
  });

  test("the absence check is described in the past tense", () => {
    expect(screen.getByText("Absence check was running")).toBeOnTheScreen();
  });
});
