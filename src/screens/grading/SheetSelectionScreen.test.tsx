import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildGrading } from "@/testing/builders/grading";
import { renderGrading } from "@/testing/grading";
import {
  openScreen,
  pressControl,
  refetchScreen,
  renderApp,
  waitForQueries,
} from "@/testing/renderApp";

async function openSelection() {
  await renderGrading();
  await screen.findByRole("button", { name: /^For everyone/ });
  await pressControl("Change class or date");
  await screen.findByRole("radio", { name: /^Kids IT/ });
}

test("the classes are listed offline on the first opening", async () => {
  await renderGrading();
  await screen.findByRole("button", { name: /^For everyone/ });
  await waitForQueries();
  disconnectApiServer();

  await pressControl("Change class or date");

  expect(await screen.findByRole("radio", { name: /^Kids IT/ })).toBeOnTheScreen();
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
  mockOperation("getGrading", buildErrorResponse(500));
  await renderApp(buildStaffAccount("teacher"));

  await openScreen("GradingSelection", {});

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("no other class replaces a selected class that is archived", async () => {
  await openSelection();
  mockOperation("getGrading", { classes: buildGrading().classes.slice(1), sheet: null });

  await refetchScreen();

  await waitFor(() => expect(screen.queryByRole("button", { name: "Open" })).toBeNull());
  expect(screen.getByRole("radio", { name: /^Kids IT/ })).not.toBeChecked();
});
