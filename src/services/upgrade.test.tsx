import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";

import { cipher } from "@/adapters/cipher";
import { secureStorage } from "@/adapters/secureStorage";
import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildGrading } from "@/testing/builders/grading";
import { createFakeAdapters } from "@/testing/fakeAdapters";
// The storage of a teacher's phone as version 1.0.0 wrote it. It must never be regenerated.
import storageFormat1 from "@/testing/fixtures/storageFormat1.json";
import { openScreen, pressControl, restartApp } from "@/testing/renderApp";

function startApp() {
  return restartApp({ ...createFakeAdapters(), cipher, secureStorage });
}

// Drafts expire, so the clock runs from the time at which the fixture was stored.
beforeAll(() => {
  const storedAt = Date.parse(storageFormat1.storedAt);
  jest.spyOn(Date, "now").mockImplementation(() => storedAt + Math.round(process.uptime() * 1000));
});

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(storageFormat1.asyncStorage));
  for (const [key, value] of Object.entries(storageFormat1.secureStore)) {
    await SecureStore.setItemAsync(key, value);
  }
  mockOperation("getAccount", buildStaffAccount("teacher"));
  mockOperation("getGrading", buildGrading());
});

test("the session of format 1 is restored", async () => {
  const requests = mockOperation("getAccount", buildStaffAccount("teacher"));

  await startApp();

  await waitFor(() => expect(requests[0]?.headers.authorization).toBe("Bearer session-token"));
});

test("the pending sign-out of format 1 is sent", async () => {
  const requests = mockOperation("deleteSession");

  await startApp();

  await waitFor(() => expect(requests[0]?.headers.authorization).toBe("Bearer previous-token"));
});

test("the draft of format 1 opens in the student's form", async () => {
  await startApp();
  await openScreen("Tabs", { screen: "Grading" });

  await pressControl(/^Ava Chen/);

  expect(await screen.findByLabelText("Strengths")).toHaveDisplayValue("Careful debugging");
});

test("the draft of format 1 is published with all of its values", async () => {
  const requests = mockOperation("publishGrades", []);
  await startApp();
  await openScreen("Tabs", { screen: "Grading" });

  await pressControl("Publish for 2 students");

  await screen.findByText("Published for 2 students");
  expect(requests[0].body).toMatchObject({
    id: "682619b3-fe33-46ec-84dc-d3e938d1a2de",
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
