import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";

import { cipher } from "@/adapters/cipher";
import { secureStorage } from "@/adapters/secureStorage";
import { mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildGrading } from "@/testing/builders/grading";
import { createFakeAdapters } from "@/testing/fakeAdapters";
// Each fixture is a phone's storage as a release wrote it. It must never be regenerated.
import storageFormat1 from "@/testing/fixtures/storageFormat1.json";
import storageFormat2 from "@/testing/fixtures/storageFormat2.json";
import storageFormat2Parent from "@/testing/fixtures/storageFormat2Parent.json";
import { openScreen, pressControl, restartApp } from "@/testing/renderApp";

function startApp() {
  return restartApp({ ...createFakeAdapters(), cipher, secureStorage });
}

async function loadStorage({ storedAt, asyncStorage, secureStore }) {
  // Drafts expire, so the clock runs from the time at which the fixture was stored.
  const startTime = Date.parse(storedAt);
  jest.spyOn(Date, "now").mockImplementation(() => startTime + Math.round(process.uptime() * 1000));
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
  for (const [key, value] of Object.entries(secureStore)) {
    await SecureStore.setItemAsync(key, value);
  }
}

describe.each([
  { format: 1, storage: storageFormat1, publishId: "682619b3-fe33-46ec-84dc-d3e938d1a2de" },
  { format: 2, storage: storageFormat2, publishId: "02b3736d-157f-47b4-a990-a84846369ea5" },
])("a teacher's storage of format $format", ({ storage, publishId }) => {
  beforeEach(async () => {
    await loadStorage(storage);
    mockOperation("getAccount", buildStaffAccount("teacher"));
    mockOperation("getGrading", buildGrading());
  });

  test("the session is restored", async () => {
    const requests = mockOperation("getAccount", buildStaffAccount("teacher"));

    await startApp();

    await waitFor(() => expect(requests[0]?.headers.authorization).toBe("Bearer session-token"));
  });

  test("the pending sign-out is sent", async () => {
    const requests = mockOperation("deleteSession");

    await startApp();

    await waitFor(() => expect(requests[0]?.headers.authorization).toBe("Bearer previous-token"));
  });

  test("the draft opens in the student's form", async () => {
    await startApp();
    await openScreen("Tabs", { screen: "Grading" });

    await pressControl(/^Ava Chen/);

    expect(await screen.findByLabelText("Strengths")).toHaveDisplayValue("Careful debugging");
  });

  test("the draft is published with all of its values", async () => {
    const requests = mockOperation("publishGrades", []);
    await startApp();
    await openScreen("Tabs", { screen: "Grading" });

    await pressControl("Publish for 2 students");

    await screen.findByText("Published for 2 students");
    expect(requests[0].body).toMatchObject({
      id: publishId,
      entries: [
        {
          student_id: "ava",
          minutes: 120,
          xp: 200,
          units: [
            {
              unit_id: "loops",
              status: "completed",
              score: 92,
              problems: [{ title: "Countdown", attempts: 5, correct: 4 }],
            },
          ],
          feedback: {
            comment: "We wrote loops. 잘했어요!",
            attitude: 4,
            strengths: "Careful debugging",
          },
        },
        { student_id: "leo", minutes: 120, feedback: { comment: "We wrote loops. 잘했어요!" } },
      ],
    });
  });
});

test("the selected child of format 2 is restored", async () => {
  const children = [buildChild(), buildChild({ id: "jun", name: "Jun Park" })];
  mockOperation("getAccount", buildParentAccount({ children }));
  await loadStorage(storageFormat2Parent);

  await startApp();

  expect(await screen.findByRole("button", { name: "Jun Park. Switch child" })).toBeOnTheScreen();
});
