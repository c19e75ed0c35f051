import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildCourseClass, buildCourseSummary, buildStaffMember } from "@/testing/builders/academy";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildEffect, buildTimetableWrite } from "@/testing/builders/timetable";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

const courseClass = buildCourseClass();

beforeEach(async () => {
  mockOperation("listCourses", [buildCourseSummary()]);
  mockOperation("getStaffDirectory", { members: [buildStaffMember()], invitations: [] });
  mockOperation("listEnrollableStudents", [
    { id: "ava", name: "Ava Chen", birth_date: "2016-03-14", school_level: "elementary" },
    { id: "zoe", name: "Zoë Müller", birth_date: "2015-11-02", school_level: "elementary" },
  ]);
  await renderApp(buildStaffAccount("admin"));
});

test("a class whose teacher is deactivated has a badge", async () => {
  mockOperation("listClasses", [
    buildCourseClass({ weekdays: [1], teacher: { ...courseClass.teacher, is_active: false } }),
  ]);

  await openScreen("Classes");

  expect(await screen.findByText("Needs a teacher")).toBeOnTheScreen();
});

test("a student of a future class starts on the class's first day", async () => {
  const enrollment = {
    id: "enrollment-1",
    student: { id: "ava", name: "Ava Chen", birth_date: "2016-03-14", school_level: "elementary" },
    course_title: courseClass.course_title,
    own_weekdays: null,
    started_at: "2026-05-01",
    ended_at: null,
  };
  mockOperation("getClassDetail", {
    course_class: buildCourseClass({ first_date: "2026-10-01" }),
    next_lesson_starts_at: null,
    enrollments: [enrollment],
  });

  await openScreen("Class", { classId: courseClass.id });

  expect(await screen.findByText("Starts 1 October 2026")).toBeOnTheScreen();
});

test("the class form asks for a course if there is none", async () => {
  mockOperation("listCourses", []);

  await openScreen("ClassForm");

  expect(await screen.findByText("Add a course first")).toBeOnTheScreen();
});

test("an end before the start shows an inline error", async () => {
  await openScreen("ClassForm", { courseClass });

  await pressControl(/^Ends:/);
  await enterText("Ends picker", "15:00");
  await pressControl("Save class");

  expect(await screen.findByText("Choose a time after the start.")).toBeOnTheScreen();
});

test("the form submits the toggled weekdays", async () => {
  const requests = mockOperation("updateClass", { ...courseClass, ...buildTimetableWrite() });
  await openScreen("ClassForm", { courseClass });

  await pressControl("Monday", "checkbox");
  await pressControl("Friday", "checkbox");
  await pressControl("Save class");

  await screen.findByText("Class saved");
  expect(requests[0].body.weekdays).toEqual([3, 5]);
});

test("a search keeps the students who are already selected", async () => {
  const requests = mockOperation("enrollStudents", buildTimetableWrite());
  await openScreen("EnrollStudents", { courseClass });
  await pressControl(/Ava Chen/, "checkbox");

  await enterText("Search by name", "zoe");
  await pressControl(/Zoë Müller/, "checkbox");
  await pressControl("Enrol 2 students");

  await screen.findByText("2 students enrolled");
  expect(requests[0].body.student_ids).toEqual(["ava", "zoe"]);
});

test("an empty selection shows an error", async () => {
  await openScreen("EnrollStudents", { courseClass });

  await pressControl("Enrol");

  expect(await screen.findByText("Choose at least one student.")).toBeOnTheScreen();
});

describe("an edit that cancels lessons", () => {
  let requests;

  beforeEach(async () => {
    requests = mockOperation("updateClass", {
      ...courseClass,
      ...buildTimetableWrite([buildEffect()]),
    });
    await openScreen("ClassForm", { courseClass });
    await pressControl("Wednesday", "checkbox");
    await pressControl(/^Days and times from/);
    await enterText("Days and times from picker", "2026-06-08");
    await pressControl("Save class");
    await screen.findByText("Cancelled: Python Beginner A");
  });

  test("is saved with its date after the confirmation", async () => {
    await pressControl("Confirm and save");

    await screen.findByText("Class saved");
    expect(requests[1]).toMatchObject({
      query: { preview: "false" },
      body: { effective_date: "2026-06-08" },
    });
  });

  test("is only previewed if the sheet is closed", async () => {
    await pressControl("Close");

    await screen.findByRole("button", { name: "Save class", busy: false });
    expect(requests.map(({ query }) => query.preview)).toEqual(["true"]);
  });
});

describe("a duplicate", () => {
  let requests;

  beforeEach(async () => {
    requests = mockOperation("createClass", { ...courseClass, ...buildTimetableWrite() });
    await openScreen("ClassForm", { sourceClass: { ...courseClass, last_date: "2026-07-31" } });
  });

  test("starts after its source, with its students", async () => {
    await pressControl("Save class");

    await screen.findByText("Class saved");
    expect(requests[1].body).toMatchObject({
      first_date: "2026-08-01",
      source_class_id: "python-a",
    });
  });

  test("can be saved without the students", async () => {
    await pressControl("Enrol the students of Python Beginner A", "checkbox");
    await pressControl("Save class");

    await screen.findByText("Class saved");
    expect(requests[1].body).not.toHaveProperty("source_class_id");
  });
});
