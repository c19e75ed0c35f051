import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildFeedbackEntry } from "@/testing/builders/progress";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";
import { addMonths } from "@/utils/months";

const MINUTES_BY_MONTH = { "2026-04": 90, "2026-05": 480, "2026-06": 60 };

function buildMonthlyMetrics(month: string) {
  return {
    month,
    completed_unit_count: 0,
    minutes: MINUTES_BY_MONTH[month] ?? 0,
    xp: 0,
    solved_count: 0,
    accuracy: null,
    average_score: null,
    attendance: {
      present_count: 0,
      late_count: 0,
      absent_count: 0,
      excused_count: 0,
      attended_count: 0,
      expected_count: 0,
      rate: null,
    },
  };
}

let adapters;

beforeEach(async () => {
  mockOperation("getMonthlyReport", ({ query }) => ({
    student_name: "Mina Park",
    is_month_over: query.month < "2026-06",
    current: buildMonthlyMetrics(query.month),
    previous: buildMonthlyMetrics(addMonths(query.month, -1)),
    xp_totals: [{ date: `${query.month}-01`, xp: 120 }],
    completed_units: [],
    projects: [],
    unit_scores: [],
    highlights: query.month === "2026-05" ? [buildFeedbackEntry()] : [],
  }));
  adapters = await renderApp(buildParentAccount());
});

test("a metric is shown beside that of the month before", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-05" });

  expect(await screen.findByLabelText("Study time: 8h. Month before: 1h 30m")).toBeOnTheScreen();
});

test("an unfinished month is not compared with the month before", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-06" });

  expect(await screen.findByLabelText("Study time so far: 1h")).not.toHaveTextContent(/8h/);
});

test("a highlight omits what to improve", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-05" });

  await screen.findByText("Careful debugging");
  expect(screen.queryByText("Loop ranges")).not.toBeOnTheScreen();
});

test("the chart has a spoken summary", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-05" });

  expect(await screen.findByLabelText("Total XP through the month. 1 May: 120")).toBeOnTheScreen();
});

test("Share shares an image that is named after the child and the month", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-05" });

  await pressControl("Share");

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
    "Mina Park - May 2026.png",
    new Uint8Array([137, 80]),
  );
});

test("choosing a month without records shows the empty state", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-04" });

  await pressControl("Previous month");

  expect(await screen.findByText("Nothing recorded this month")).toBeOnTheScreen();
});

test("an empty month links to the report of the month before", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-07" });

  await pressControl("See June 2026");

  expect(await screen.findByLabelText("Study time so far: 1h")).toBeOnTheScreen();
});

test("an empty month does not link to another empty month", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-03" });

  await screen.findByText("Nothing recorded this month");
  expect(screen.queryByText("See February 2026")).not.toBeOnTheScreen();
});
