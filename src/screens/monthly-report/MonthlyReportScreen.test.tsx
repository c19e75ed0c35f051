import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";
import { addMonths } from "@/utils/months";

const MINUTES_BY_MONTH = { "2026-04": 90, "2026-05": 480 };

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

beforeEach(async () => {
  mockOperation("getMonthlyReport", ({ query }) => ({
    student_name: "Mina Park",
    current: buildMonthlyMetrics(query.month),
    previous: buildMonthlyMetrics(addMonths(query.month, -1)),
    completed_units: [],
    unit_scores: [],
    highlights: [],
  }));
  await renderApp(buildParentAccount());
});

test("a metric is shown beside that of the month before", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-05" });

  expect(await screen.findByLabelText("Study time: 8h. Month before: 1h 30m")).toBeOnTheScreen();
});

test("choosing a month without records shows the empty state", async () => {
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-04" });

  await pressControl("Previous month");

  expect(await screen.findByText("Nothing recorded this month")).toBeOnTheScreen();
});
