import { screen } from "@testing-library/react-native";

import { navigationRef } from "@/navigation/stack";
import type { CourseProgressDetail } from "@/services/generated/api.schemas";
import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import {
  buildCourseProgressDetail,
  buildCourseStep,
  buildEnrolledCourse,
  buildHome,
} from "@/testing/builders/progress";
import { buildProjectSummary } from "@/testing/builders/projects";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

const LOOPS = buildCourseStep(4).unit;

async function openCourseProgress(overrides: Partial<CourseProgressDetail> = {}) {
  mockOperation("getCourseProgress", buildCourseProgressDetail(overrides));
  await renderApp(buildParentAccount());
  await openScreen("CourseProgress", { studentId: "mina", courseId: "python" });
  await screen.findByText("Mina Park’s trail");
}

test("each step has its status, score and date", async () => {
  await openCourseProgress();

  expect(screen.getByLabelText("4. Loops: Completed · Score 88 · 20 May")).toBeOnTheScreen();
  expect(
    screen.getByLabelText("5. Lists: In progress · Mina Park is here · Since 25 May"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("6. Functions: Not started · Next")).toBeOnTheScreen();
});

test("the child's own step is not also marked as the next one", async () => {
  await openCourseProgress({ current_unit_id: buildCourseStep(6).unit.id });

  expect(screen.getByLabelText("6. Functions: Not started · Mina Park is here")).toBeOnTheScreen();
});

test("a child whose enrollment has ended is on no step", async () => {
  await openCourseProgress({ is_enrolled: false });

  expect(screen.queryByText("Mina Park is here")).not.toBeOnTheScreen();
});

test("a course without units has the empty state", async () => {
  await openCourseProgress({ steps: [], current_unit_id: null });

  expect(screen.getByRole("heading", { name: "No units yet" })).toBeOnTheScreen();
});

test("an older project of a unit opens from the unit's list", async () => {
  mockOperation("getProject", buildErrorResponse(404));
  await openCourseProgress({
    projects: [
      buildProjectSummary({ id: "maze", unit: LOOPS }),
      buildProjectSummary({ id: "spiral", unit: LOOPS, title: "Rainbow Spiral" }),
    ],
  });

  await pressControl("2 projects in 4. Loops");
  await pressControl(/Rainbow Spiral/);

  expect(navigationRef.getCurrentRoute().params).toEqual({
    studentId: "mina",
    projectId: "spiral",
  });
});

test("a finished course on Home opens its steps", async () => {
  const { progress } = buildEnrolledCourse();
  const course = {
    id: "it",
    title: "Kids IT",
    ended_on: "2026-02-27",
    progress,
    certificate: null,
  };
  mockOperation("getHome", buildHome({ courses: [], finished_courses: [course] }));
  mockOperation("getCourseProgress", buildCourseProgressDetail());
  await renderApp(buildParentAccount());

  await pressControl(/Kids IT/);

  expect(await screen.findByText("4. Loops")).toBeOnTheScreen();
});
