import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";

import { cipher } from "@/adapters/cipher";
import { secureStorage } from "@/adapters/secureStorage";
import { disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildParentMessage } from "@/testing/builders/conversations";
import { buildGrading } from "@/testing/builders/grading";
import { buildKeypad } from "@/testing/builders/kiosks";
import { mockConversation, openConversation } from "@/testing/conversations";
import { createFakeAdapters } from "@/testing/fakeAdapters";
import { createFakePush } from "@/testing/fakePush";
// Each fixture is a phone's storage as a release wrote it. It must never be regenerated.
import storageFormat1 from "@/testing/fixtures/storageFormat1.json";
import storageFormat2 from "@/testing/fixtures/storageFormat2.json";
import storageFormat2Parent from "@/testing/fixtures/storageFormat2Parent.json";
import storageFormat3 from "@/testing/fixtures/storageFormat3.json";
import storageFormat3Kiosk from "@/testing/fixtures/storageFormat3Kiosk.json";
import storageFormat3Parent from "@/testing/fixtures/storageFormat3Parent.json";
import { deleteChosenLanguage } from "@/testing/language";
import { openScreen, pressControl, restartApp } from "@/testing/renderApp";

function startApp(push = createFakePush()) {
  return restartApp({ ...createFakeAdapters(), cipher, push, secureStorage });
}

async function loadStorage({ storedAt, asyncStorage, secureStore }) {
  // Drafts expire, so the clock runs from the time at which the fixture was stored.
  const startTime = Date.parse(storedAt);
  Date.now = () => startTime + Math.round(process.uptime() * 1000);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
  for (const [key, value] of Object.entries(secureStore)) {
    await SecureStore.setItemAsync(key, value);
  }
}

test.each([
  { format: 2, storage: storageFormat2Parent },
  { format: 3, storage: storageFormat3Parent },
])("the selected child of format $format is restored", async ({ storage }) => {
  const children = [buildChild(), buildChild({ id: "jun", name: "Jun Park" })];
  mockOperation("getAccount", buildParentAccount({ children }));
  await loadStorage(storage);

  await startApp();

  expect(await screen.findByRole("heading", { name: "Jun Park" })).toBeOnTheScreen();
});

test("the chosen language of format 3 is restored", async () => {
  mockOperation("getAccount", buildParentAccount());
  await loadStorage(storageFormat3Parent);

  await startApp();

  expect(await screen.findByRole("tab", { name: "출결" })).toBeOnTheScreen();
});

describe("a parent's storage of format 3", () => {
  beforeEach(async () => {
    await loadStorage(storageFormat3Parent);
    await deleteChosenLanguage();
    mockOperation("getAccount", buildParentAccount());
    mockConversation({ draft_quote_text: "Mina found the bug by herself." });
    await startApp(createFakePush({ permission: "requestable" }));
  });

  test("the push prompt stays dismissed", async () => {
    await openScreen("Tabs", { screen: "Notices" });

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  test("the draft opens in the composer", async () => {
    await openConversation();

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("Half a thought");
  });

  test("the unsent messages are sent with their ids and quotes", async () => {
    const requests = mockOperation("sendMessage", ({ body }) =>
      buildParentMessage({ id: body.id }),
    );
    await openConversation();

    await pressControl("Send again");
    await pressControl("Send again");

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests.map(({ body }) => body)).toEqual([
      {
        id: "84d6509d-939a-40da-902b-c5efe95b3d3f",
        text: "How did she find it? 궁금해요",
        quoted_feedback_id: "feedback-1",
      },
      { id: "d1cb9edc-e2aa-4c7d-8c3a-832eee3539d0", text: "Thank you!" },
    ]);
  });
});

describe("a kiosk's storage of format 3", () => {
  beforeEach(() => loadStorage(storageFormat3Kiosk));

  test("the token is restored", async () => {
    const requests = mockOperation("getKeypad", buildKeypad());

    await startApp();

    await waitFor(() => expect(requests[0]?.headers.authorization).toBe("Bearer kiosk-secret"));
  });

  test("the language is restored without a connection", async () => {
    disconnectApiServer();

    await startApp();

    expect(await screen.findByLabelText("지우기")).toBeOnTheScreen();
  });
});

// Format 1 is last because its `storedAt` is months later. If the clock went back that far, the
// throttle of the query cache's writes would overflow its timer and loop.
describe.each([
  { format: 2, storage: storageFormat2, publishId: "02b3736d-157f-47b4-a990-a84846369ea5" },
  { format: 3, storage: storageFormat3, publishId: "9330c6e4-ed52-4ede-808d-6a0aca11542d" },
  { format: 1, storage: storageFormat1, publishId: "682619b3-fe33-46ec-84dc-d3e938d1a2de" },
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
