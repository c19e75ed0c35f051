import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import {
  buildCourse,
  buildCourseClass,
  buildCourseSummary,
  buildStaffMember,
  buildUnit,
} from "@/testing/builders/academy";
import { buildStaffAccount } from "@/testing/builders/accounts";
import {
  buildAttendanceDay,
  buildAttendanceRecord,
  buildAttendanceSummary,
  buildTimestamp,
} from "@/testing/builders/attendance";
import { buildNotice } from "@/testing/builders/notices";
import { buildTimetableWrite } from "@/testing/builders/timetable";
import { buildStudentProfile } from "@/testing/builders/students";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

const ACCOUNT = buildStaffAccount("admin");

/** Mocks a write that accepts only the version "2", which a colleague has saved. */
function mockVersionedWrite(operationName, reply) {
  return mockOperation(operationName, ({ body }) =>
    body.base_version === "2" ? reply : buildErrorResponse(409, { code: "edit_conflict" }),
  );
}

beforeEach(() => renderApp(ACCOUNT));

describe("after a colleague has renamed a course", () => {
  let requests;

  beforeEach(async () => {
    requests = mockVersionedWrite("updateCourse", buildCourse());
    mockOperation("getCourse", buildCourse({ title: "Python One", version: "2" }));
    await openScreen("CourseForm", { course: buildCourse() });
  });

  async function saveTitle(title) {
    await enterText("Course title", title);
    await pressControl("Save course");
    await screen.findByText("Choose what to keep");
  }

  test("a change of another field is saved with the new title", async () => {
    await pressControl(/Number the units/, "checkbox");
    await pressControl("Save course");

    await screen.findByText("Course saved");
    expect(requests.at(-1).body).toMatchObject({ title: "Python One", ordered: false });
  });

  test.each([
    ["Keep theirs", "Python One"],
    ["Keep mine", "Python Basics"],
  ])("after a conflict of titles, %s saves %s", async (optionName, expectedTitle) => {
    await saveTitle("Python Basics");

    await pressControl(optionName, "radio");
    await pressControl("Save course");

    await screen.findByText("Course saved");
    expect(requests.at(-1).body.title).toBe(expectedTitle);
  });

  test("a conflict cannot be saved before a choice", async () => {
    await saveTitle("Python Basics");

    expect(screen.getAllByRole("button", { name: "Save course" }).at(-1)).toBeDisabled();
  });

  test("a dismissed conflict is shown again on the next save", async () => {
    await saveTitle("Python Basics");
    await pressControl("Close");

    await pressControl("Save course");

    expect(await screen.findByRole("radio", { name: "Python Basics" })).toBeOnTheScreen();
  });

  test("a refusal is shown if the latest record has the same version", async () => {
    mockOperation("getCourse", buildCourse());

    await pressControl("Save course");

    await screen.findByText("Failed.");
    expect(requests).toHaveLength(1);
  });
});

describe("an attendance form", () => {
  const ARRIVAL = { status: "present", arrived_at: buildTimestamp("15:56") };
  const DEPARTURE = { ...ARRIVAL, left_at: buildTimestamp("18:02") };
  let requests;

  function buildEntry(dayValues, version) {
    const day = buildAttendanceDay(dayValues);
    return { day, changed_at: null, changed_by_name: null, reported_reason: null, version };
  }

  async function openOutdatedForm(baseDay, latestDay) {
    requests = mockVersionedWrite("saveAttendance", buildAttendanceRecord());
    mockOperation("getAttendanceHistory", {
      student_name: "Mina Park",
      summary: buildAttendanceSummary(),
      entries: [buildEntry(latestDay, "2")],
      classes: [],
    });
    const entry = buildEntry(baseDay, "1");
    await openScreen("AttendanceForm", {
      studentId: "mina",
      studentName: "Mina",
      classes: [],
      entry,
    });
  }

  test("saves a note without erasing a newer departure", async () => {
    await openOutdatedForm(ARRIVAL, DEPARTURE);

    await enterText("Note", "Forgot her laptop");
    await pressControl("Save");

    await screen.findByText("Attendance saved");
    expect(requests.at(-1).body).toMatchObject({
      departure_time: "18:02",
      note: "Forgot her laptop",
    });
  });

  test("shows a newer departure before Absent replaces it", async () => {
    await openOutdatedForm(ARRIVAL, DEPARTURE);

    await pressControl("Absent", "radio");
    await pressControl("Save");

    expect(await screen.findByText("Present · arrived 15:56 · left 18:02")).toBeOnTheScreen();
  });

  test("shows a newer arrival before the proposed excuse replaces it", async () => {
    await openOutdatedForm({ status: null, phase: "upcoming" }, ARRIVAL);

    await pressControl("Save");

    expect(await screen.findByText("Present · arrived 15:56")).toBeOnTheScreen();
  });
});

describe("after a colleague has added text and a file to a notice", () => {
  let requests;

  beforeEach(async () => {
    const attachments = [{ id: "map", name: "map.pdf", size: 2048 }];
    mockOperation("listClasses", []);
    mockOperation("getNotice", buildNotice({ body: "See the map.", attachments, version: "2" }));
    requests = mockVersionedWrite("updateNotice", { ...buildNotice(), ...buildTimetableWrite() });
    await openScreen("NoticeForm", { notice: buildNotice() });
    await enterText("Title", "New pick-up point");
  });

  test("a new title is saved with the text and the file", async () => {
    await pressControl("Preview");
    await pressControl("Save changes");

    await screen.findByText("Notice saved");
    expect(requests.at(-1).body).toMatchObject({
      title: "New pick-up point",
      body: "See the map.",
      attachment_ids: ["map"],
    });
  });

  test("an earlier preview is shown again before anything is saved", async () => {
    const savedNotice = { ...buildNotice(), ...buildTimetableWrite() };
    mockOperation("updateNotice", savedNotice);
    await pressControl("Preview");
    await screen.findByText("What will change");
    requests = mockVersionedWrite("updateNotice", savedNotice);

    await pressControl("Save changes");

    await screen.findByText(/includes changes that a colleague saved/);
    expect(requests.at(-1).query).toEqual({ preview: "true" });
  });
});

test("a class's new name is saved with a colleague's days", async () => {
  mockOperation("listCourses", [buildCourseSummary()]);
  mockOperation("getStaffDirectory", { members: [buildStaffMember()], invitations: [] });
  mockOperation("getClassDetail", {
    course_class: buildCourseClass({ weekdays: [2], version: "2" }),
    next_lesson_starts_at: null,
    enrollments: [],
  });
  const requests = mockVersionedWrite("updateClass", {
    ...buildCourseClass(),
    ...buildTimetableWrite(),
  });
  await openScreen("ClassForm", { courseClass: buildCourseClass() });

  await enterText("Class name", "Python Z");
  await pressControl("Save class");

  await screen.findByText("Class saved");
  expect(requests.at(-1).body).toMatchObject({ name: "Python Z", weekdays: [2] });
});

test("a student's new name is saved with a colleague's date of birth", async () => {
  const { student } = buildStudentProfile();
  const latestStudent = { ...student, birth_date: "2015-01-02", version: "2" };
  mockOperation("getStudentProfile", buildStudentProfile({ student: latestStudent }));
  const requests = mockVersionedWrite("updateStudent", student);
  await openScreen("EditStudent", { student });

  await enterText("Full name", "Mina Kim");
  await pressControl("Save");

  await screen.findByText("Changes saved");
  expect(requests.at(-1).body).toMatchObject({ name: "Mina Kim", birth_date: "2015-01-02" });
});

test("the academy's new name is saved with a colleague's grace period", async () => {
  const requests = mockVersionedWrite("updateAcademy", {
    ...ACCOUNT.academy,
    ...buildTimetableWrite(),
  });
  await openScreen("AcademySettings");
  await enterText("Academy name", "Oak Academy");
  const academy = { ...ACCOUNT.academy, late_grace_min: 5, version: "2" };
  mockOperation("getAccount", { ...ACCOUNT, academy });

  await pressControl("Save settings");

  await screen.findByText("Academy settings saved");
  expect(requests.at(-1).body).toMatchObject({ name: "Oak Academy", late_grace_min: 5 });
});

test("a unit's new title is saved with a colleague's material link", async () => {
  const unit = buildUnit(1, "Printing");
  const latestUnit = { ...unit, material_url: "https://example.com/", version: "2" };
  mockOperation("getCourse", buildCourse({ units: [latestUnit] }));
  const requests = mockVersionedWrite("updateUnit", unit);
  await openScreen("UnitForm", { course: buildCourse(), unit });

  await enterText("Unit title", "Output");
  await pressControl("Save unit");

  await screen.findByText("Unit saved");
  expect(requests.at(-1).body).toMatchObject({
    title: "Output",
    material_url: "https://example.com/",
  });
});

describe("a new order of units", () => {
  const course = buildCourse();

  async function saveOutdatedOrder(latestUnits) {
    const requests = mockVersionedWrite("reorderUnits", course);
    mockOperation("getCourse", course);
    await openScreen("UnitOrder", { course });
    await pressControl("Move Variables up");
    mockOperation("getCourse", { ...course, units: latestUnits, unit_order_version: "2" });
    await pressControl("Save order");
    return requests;
  }

  test("keeps a unit that a colleague has added", async () => {
    const requests = await saveOutdatedOrder([...course.units, buildUnit(4, "Lists")]);

    await screen.findByText("Order saved");
    expect(requests.at(-1).body.unit_ids).toEqual(["variables", "printing", "loops", "lists"]);
  });

  test("shows a colleague's order before replacing it", async () => {
    await saveOutdatedOrder([...course.units].reverse());

    expect(await screen.findByText("Loops, Variables, Printing")).toBeOnTheScreen();
  });
});
