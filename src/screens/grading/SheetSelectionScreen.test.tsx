import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildGrading } from "@/testing/builders/grading";
import { renderGrading } from "@/testing/grading";
import { pressControl, refetchScreen } from "@/testing/renderApp";

async function openSelection() {
  await renderGrading();
  await pressControl("Change class or date");
  await screen.findByRole("radio", { name: /^Kids IT/ });
}

test("opening the screen requests only the classes", async () => {
  await renderGrading();
  await screen.findByRole("button", { name: "Change class or date" });
  const requests = mockOperation("getGrading", { ...buildGrading(), sheet: null });

  await pressControl("Change class or date");

  await screen.findByRole("radio", { name: /^Kids IT/ });
  expect(requests.map(({ query }) => query)).toEqual([{ part: "classes" }]);
});

test("the date follows a lesson that a refetch adds", async () => {
  await openSelection();
  await pressControl(/^Kids IT/, "radio");
  const classes = buildGrading().classes.map((courseClass) => ({
    ...courseClass,
    lesson_starts_at: "2026-05-30T15:00:00+09:00",
  }));
  mockOperation("getGrading", { classes, sheet: null });

  await refetchScreen();

  expect(await screen.findByText("30 May 2026")).toBeOnTheScreen();
});

test("a failed request offers a retry", async () => {
  await renderGrading();
  await screen.findByRole("button", { name: "Change class or date" });
  mockOperation("getGrading", buildErrorResponse(500));

  await pressControl("Change class or date");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("no sheet can be opened once every class is archived", async () => {
  await openSelection();
  mockOperation("getGrading", { classes: [], sheet: null });

  await refetchScreen();

  await screen.findByText("No classes yet");
  expect(screen.queryByRole("button", { name: "Open" })).not.toBeOnTheScreen();
});
