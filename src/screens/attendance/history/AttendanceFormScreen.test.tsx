import { act, screen } from "@testing-library/react-native";

import { useLanguageStore } from "@/state/languageStore";
import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import {
  buildAttendanceDay,
  buildAttendanceRecord,
  buildAttendanceSummary,
  buildTimestamp,
} from "@/testing/builders/attendance";
import { buildHangulPattern } from "@/testing/language";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

function mockHistory(version, dayOverrides = {}) {
  const day = buildAttendanceDay({
    status: "present",
    arrived_at: buildTimestamp("15:56"),
    ...dayOverrides,
  });
  mockOperation("getAttendanceHistory", {
    student_name: "Mina Park",
    summary: buildAttendanceSummary(),
    entries: [
      {
        day,
        changed_at: day.arrived_at,
        changed_by_name: "Helen Cho",
        reported_reason: null,
        version,
      },
    ],
    classes: [{ id: "python-a", name: "Python Beginner A" }],
  });
}

beforeEach(async () => {
  mockHistory("1");
  await renderApp(buildStaffAccount("teacher"));
  await openScreen("StudentAttendance", { studentId: "mina" });
});

test("excusing an attended day sends no times", async () => {
  const requests = mockOperation("saveAttendance", buildAttendanceRecord());
  await pressControl(/Arrived 15:56/);

  await pressControl("Excused", "radio");
  await pressControl("Save");

  await screen.findByText("Attendance saved");
  expect(requests[0].body).toMatchObject({ status: "excused", arrival_time: null });
});

test("the Korean form sends the arrival time in the API's format", async () => {
  const requests = mockOperation("saveAttendance", buildAttendanceRecord());
  await act(async () => useLanguageStore.setState({ chosenLanguage: "ko" }));
  await pressControl(buildHangulPattern("오후 3:56 등원"));

  await pressControl(buildHangulPattern("저장"));

  await screen.findByText(buildHangulPattern("출결을 저장했어요"));
  expect(requests[0].body.arrival_time).toBe("15:56");
});

test("an added day must not replace a record", async () => {
  const requests = mockOperation("saveAttendance", buildAttendanceRecord());
  await pressControl("Add a day");

  await pressControl(/^Date/);
  await enterText("Date picker", "2026-05-27");
  await pressControl("Save");

  await screen.findByText("Attendance saved");
  expect(requests[0].body).not.toHaveProperty("base_version");
});

test("a time that the server rejects shows its message", async () => {
  const fields = { departure_time: "This time is still to come." };
  mockOperation("saveAttendance", buildErrorResponse(422, { fields }));
  await pressControl(/Arrived 15:56/);

  await pressControl("Save");

  expect(await screen.findByText("This time is still to come.")).toBeOnTheScreen();
});

test("a record is removed after a confirmation", async () => {
  const requests = mockOperation("deleteAttendance");
  await pressControl(/Arrived 15:56/);

  await pressControl("Remove record");
  await pressControl("Remove");

  await screen.findByText("Record removed");
  expect(requests[0].pathParameters).toEqual({ lesson_id: "lesson", student_id: "mina" });
});

describe("when a colleague has changed the record that is being removed", () => {
  beforeEach(async () => {
    mockOperation("deleteAttendance", () => buildErrorResponse(409, { code: "edit_conflict" }));
    await pressControl(/Arrived 15:56/);
    mockHistory("2", { left_at: buildTimestamp("18:02") });
    await pressControl("Remove record");
    await pressControl("Remove");
    await screen.findByText("A colleague changed this record");
  });

  test("the saved record is shown", () => {
    expect(screen.getByText(/arrived 15:56 · left 18:02/)).toBeOnTheScreen();
  });

  test("a second confirmation removes the version that was shown", async () => {
    const requests = mockOperation("deleteAttendance");

    await pressControl("Remove");

    await screen.findByText("Record removed");
    expect(requests[0].query).toEqual({ base_version: "2" });
  });
});

async function saveArrivalTime(time) {
  await pressControl(/^Arrived: /);
  await enterText("Arrived picker", time);
  await pressControl("Save");
  await screen.findByText("Attendance saved");
}

test("a changed arrival time lets the server derive the status", async () => {
  const requests = mockOperation("saveAttendance", buildAttendanceRecord());
  await pressControl(/Arrived 15:56/);

  await saveArrivalTime("16:20");

  expect(requests[0].body).toMatchObject({ status: null, arrival_time: "16:20" });
});

test("a changed arrival time keeps a status that staff chose", async () => {
  const requests = mockOperation("saveAttendance", buildAttendanceRecord());
  await pressControl(/Arrived 15:56/);
  await pressControl("Present", "radio");

  await saveArrivalTime("16:20");

  expect(requests[0].body.status).toBe("present");
});
