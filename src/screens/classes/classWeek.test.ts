import { buildCourseClass } from "@/testing/builders/academy";

import { listWeekItems } from "./classWeek";

const pythonClass = buildCourseClass();
const webClass = buildCourseClass({
  id: "web",
  name: "Web A",
  course_title: "Web Basics",
  teacher: null,
  weekdays: [3],
  start_time: "14:00",
});

function listLabels(classes, searchText = "") {
  return listWeekItems(classes, searchText, "2026-06-01").map(
    (item) => `${item.sectionTitle}: ${item.courseClass.name}`,
  );
}

test("classes are listed by day and time", () => {
  expect(listLabels([pythonClass, webClass])).toEqual([
    "Monday: Python Beginner A",
    "Wednesday: Web A",
    "Wednesday: Python Beginner A",
  ]);
});

test("a search matches the course", () => {
  expect(listLabels([pythonClass, webClass], "basics")).toEqual(["Wednesday: Web A"]);
});

test("a search matches the teacher", () => {
  expect(listLabels([pythonClass, webClass], "priya")).toEqual([
    "Monday: Python Beginner A",
    "Wednesday: Python Beginner A",
  ]);
});

test.each([{ archived: true }, { last_date: "2026-05-31" }])(
  "a class with %p leaves the week",
  (fields) => {
    expect(listLabels([{ ...webClass, ...fields }])).toEqual(["Finished and archived: Web A"]);
  },
);

test("a class keeps its day until a dated edit applies", () => {
  const ending_schedule = {
    last_date: "2026-06-07",
    weekdays: [2],
    start_time: "14:00",
    end_time: "18:00",
  };

  expect(listLabels([{ ...webClass, ending_schedule }])).toEqual(["Tuesday: Web A"]);
});
