import { act, screen } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildGrading, buildSheet, buildTwoCourseSheet } from "@/testing/builders/grading";
import { renderGrading } from "@/testing/grading";
import { openScreen, pressControl, renderApp, waitForQueries } from "@/testing/renderApp";

test("a class without students leads an admin to its enrollment form", async () => {
  mockOperation("getGrading", buildGrading({ ...buildSheet(), students: [] }));
  mockOperation("listEnrollableStudents", []);
  await renderApp(buildStaffAccount("admin"));
  await openScreen("Tabs", { screen: "Grading" });

  await pressControl("Enrol students");

  expect(await screen.findByText("Nobody left to enrol")).toBeOnTheScreen();
});

test("a class that has not met leads to choosing a date", async () => {
  mockOperation("getGrading", ({ query }) => ({
    classes: query.part === "classes" ? buildGrading().classes : [],
    sheet: null,
  }));
  await renderApp(buildStaffAccount("teacher"));

  await openScreen("Tabs", { screen: "Grading" });

  expect(await screen.findByRole("button", { name: "Choose a class and date" })).toBeOnTheScreen();
});

test("a refetch of the sheet does not request the classes again", async () => {
  await renderGrading();
  await screen.findByRole("button", { name: /For everyone/ });
  await waitForQueries();
  const requests = mockOperation("getGrading", buildGrading());

  await act(() => queryClient.refetchQueries({ type: "active" }));
  await waitForQueries();

  expect(requests.map(({ query }) => query)).toEqual([{ part: "sheet" }]);
});

test("For everyone states that an attitude needs a comment", async () => {
  await renderGrading();

  await pressControl(/For everyone/);

  expect(await screen.findByText("5 is best. A rating needs a comment.")).toBeOnTheScreen();
});

test("a course without units explains why it has no scores", async () => {
  await renderGrading({ ...buildSheet(), units: [] });

  expect(await screen.findByText(/^Scores and problems need a unit/)).toBeOnTheScreen();
});

test("a sheet with several courses names each student's course and unit", async () => {
  await renderGrading(buildTwoCourseSheet());

  expect(await screen.findByText("Web · 3. Layout")).toBeOnTheScreen();
});

test("students who come on other days are listed on request", async () => {
  await renderGrading(buildSheet({}, { is_on_roster: false, is_included: false }));

  await pressControl(/1 student on other days/);

  expect(screen.getByRole("button", { name: "Add Leo Kim" })).toBeOnTheScreen();
});
