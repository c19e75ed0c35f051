import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createDeferredReply, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildParentAccount } from "@/testing/builders/accounts";
import { buildEnrolledCourse, buildHome } from "@/testing/builders/progress";
import { renderGrading, renderWithDraft } from "@/testing/grading";
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
  waitForQueries,
} from "@/testing/renderApp";
import { waitForStoredDraftText, waitForStoredText } from "@/testing/storage";

const appStateListeners = new Set<(state: string) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

function setAppState(state: "active" | "background") {
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

describe("a return from the background", () => {
  async function renderHomeInBackground() {
    mockOperation("getHome", buildHome());
    const adapters = await renderApp(buildParentAccount());
    await screen.findByText("40%");
    await waitForQueries();
    await setAppState("background");
    return adapters;
  }

  test("shows the changes whose events the app missed", async () => {
    await renderHomeInBackground();
    mockOperation("getHome", buildHome({ courses: [buildEnrolledCourse({ percent: 50 })] }));

    await setAppState("active");

    expect(await screen.findByText("50%")).toBeOnTheScreen();
  });

  test("unregisters the device if push was disabled in the system settings", async () => {
    const requests = mockOperation("unregisterPushDevice");
    const { push } = await renderHomeInBackground();
    jest.spyOn(push, "getPermission").mockResolvedValue("denied");

    await setAppState("active");

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test("keeps the input of an open form", async () => {
    await renderGrading();
    await pressControl(/^Ava Chen/);
    await enterText("Score", "92");
    await setAppState("background");

    await setAppState("active");

    await waitForQueries();
    expect(screen.getByLabelText("Score")).toHaveDisplayValue("92");
  });
});

describe("after the process is killed", () => {
  test("the input of an open grading form is restored without a network", async () => {
    const adapters = await renderGrading();
    await pressControl(/^Ava Chen/);
    await enterText("Strengths", "Careful debugg");
    await Promise.all([waitForStoredDraftText("Careful debugg"), waitForStoredText("Ava Chen")]);
    disconnectApiServer();

    await restartApp(adapters);

    await pressControl(/Grading/, "tab");
    await pressControl(/^Ava Chen/);
    expect(await screen.findByLabelText("Strengths")).toHaveDisplayValue("Careful debugg");
  });

  test("a publish that was pending is repeated with the same id", async () => {
    const pendingRequests = mockOperation("publishGrades", createDeferredReply().getReply);
    const adapters = await renderWithDraft();
    await pressControl("Publish for 2 students");
    await waitFor(() => expect(pendingRequests).toHaveLength(1));
    const repeatedRequests = mockOperation("publishGrades", []);

    await restartApp(adapters);
    await pressControl(/Grading/, "tab");
    await pressControl("Publish for 2 students");

    await screen.findByText("Published for 2 students");
    expect(repeatedRequests[0].body.id).toBe(pendingRequests[0].body.id);
  });
});
