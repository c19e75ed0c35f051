import { screen, waitFor } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildAttendanceDay } from "@/testing/builders/attendance";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";

const MONDAY = buildAttendanceDay({ lesson_id: "monday", date: "2026-06-08" });
const WEDNESDAY = buildAttendanceDay({ lesson_id: "wednesday", date: "2026-06-10" });

beforeEach(async () => {
  mockOperation("getAbsenceOverview", { reports: [], reportable_days: [MONDAY, WEDNESDAY] });
  await renderApp(buildParentAccount());
  await openScreen("AbsenceReport", { studentId: "mina" });
});

test("a report needs a lesson", async () => {
  await pressControl("Send report");

  expect(await screen.findByText("Choose at least one class.")).toBeOnTheScreen();
});

test("a report needs a reason", async () => {
  await pressControl("Send report");

  expect(await screen.findByText("Enter a reason.")).toBeOnTheScreen();
});

test("a selected lesson that is cancelled meanwhile is not sent", async () => {
  const requests = mockOperation("createAbsenceReports");
  await pressControl(/^Mon 8 June/, "checkbox");
  await pressControl(/^Wed 10 June/, "checkbox");
  await enterText("Reason", "Family trip");
  mockOperation("getAbsenceOverview", { reports: [], reportable_days: [WEDNESDAY] });
  await emitEvent("user:grace", "notice.created");
  await waitFor(() => expect(screen.queryByText("Mon 8 June")).not.toBeOnTheScreen());

  await pressControl("Send report");

  await screen.findByText("Absence reported to the academy");
  expect(requests[0].body).toEqual({ lesson_ids: ["wednesday"], reason: "Family trip" });
});
