import { act, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

import { showSnackbar } from "@/state/snackbarStore";
import { disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildHome } from "@/testing/builders/progress";
import { renderGrading } from "@/testing/grading";
import { enterText, openScreen, pressControl, refetchScreen, renderApp } from "@/testing/renderApp";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

/** On Android the live region is spoken, so an announcement would repeat it. */
function waitForAnnouncements(expectedMessages: unknown[]) {
  return waitFor(() => {
    const messages = announce.mock.calls.map(([message]) => message);
    expect(messages).toEqual(Platform.select({ ios: expectedMessages, android: [] }));
  });
}

beforeEach(() => announce.mockClear());

test("each snackbar is announced, also if its message repeats", async () => {
  await renderApp(null);

  await act(async () => showSnackbar("Saved"));
  await act(async () => showSnackbar("Saved"));

  await waitForAnnouncements(["Saved", "Saved"]);
});

test("a field error is announced", async () => {
  await renderGrading();
  await pressControl("Enter scores");

  await enterText("Score of Ava Chen", "101");

  await waitForAnnouncements(["Score must be 0–100."]);
});

test("only the banner of the visible screen is announced", async () => {
  mockOperation("getHome", buildHome());
  await renderApp(buildParentAccount());
  await screen.findByText("40%");
  await openScreen("Settings");

  disconnectApiServer();
  await refetchScreen();

  await waitForAnnouncements([expect.stringMatching(/^Offline — updated/)]);
});

test("a month is announced only when it changes", async () => {
  await renderApp(buildParentAccount());
  await openScreen("MonthlyReport", { studentId: "mina", month: "2026-05" });

  await pressControl("Previous month");
  await pressControl("Next month");

  await waitForAnnouncements(["April 2026", "May 2026"]);
});
