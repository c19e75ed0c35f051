import { screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import {
  buildErrorResponse,
  createDeferredReply,
  disconnectApiServer,
  mockOperation,
} from "@/testing/apiServer";
import { buildTimestamp } from "@/testing/builders/attendance";
import { buildKeypad, buildVisit } from "@/testing/builders/kiosks";
import { createFakeAdapters } from "@/testing/fakeAdapters";
import { buildHangulPattern } from "@/testing/language";
import { pressControl, refetchScreen, renderApp, restartApp } from "@/testing/renderApp";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const REFUSAL = buildErrorResponse(404, { message: "Ask at the desk." });
const REVOCATION = buildErrorResponse(401, { code: "kiosk_revoked" });

async function renderKiosk(keypad = buildKeypad()) {
  mockOperation("getKeypad", keypad);
  const adapters = createFakeAdapters();
  await adapters.secureStorage.setItem("kiosk-token", "kiosk-secret");
  return renderApp(null, adapters);
}

async function typeNumber(number = "5724") {
  for (const digit of number) {
    await pressControl(digit);
  }
}

async function renderVisit(reply) {
  mockOperation("lookUpNumber", reply);
  await renderKiosk();
  await typeNumber();
}

test("the screen stays awake", async () => {
  await renderKiosk();

  expect(useKeepAwake).toHaveBeenCalled();
});

test("the last digit sends the number with the kiosk's token", async () => {
  const requests = mockOperation("lookUpNumber", buildVisit("expected"));
  await renderKiosk();

  await typeNumber();

  await screen.findByText("Hi, Mina Park!");
  expect(requests).toMatchObject([
    { body: { number: "5724" }, headers: { authorization: "Bearer kiosk-secret" } },
  ]);
});

test("a deleted digit is not sent", async () => {
  const requests = mockOperation("lookUpNumber", buildVisit("expected"));
  await renderKiosk();

  await typeNumber("59");
  await pressControl("Delete digit");
  await typeNumber("724");

  await screen.findByText("Hi, Mina Park!");
  expect(requests).toMatchObject([{ body: { number: "5724" } }]);
});

test("OK sends a number that is shorter than the academy's longest", async () => {
  mockOperation("lookUpNumber", buildVisit("expected"));
  await renderKiosk(buildKeypad({ max_digit_count: 5 }));
  await typeNumber();

  await pressControl("OK");

  expect(await screen.findByText("Hi, Mina Park!")).toBeVisible();
});

test("the number is masked while the name shows", async () => {
  await renderVisit(buildVisit("expected"));

  await screen.findByText("Hi, Mina Park!");
  expect(screen.getAllByText("•", { includeHiddenElements: true })).toHaveLength(4);
});

test("one tap checks the student in", async () => {
  mockOperation("recordKioskArrival", buildVisit("just_arrived", "15:56"));
  await renderVisit(buildVisit("expected"));

  await pressControl("I’m here");

  expect(await screen.findByText("You checked in at 15:56.")).toBeVisible();
});

test("one tap checks the student out", async () => {
  mockOperation("recordKioskDeparture", buildVisit("left", "18:02"));
  await renderVisit(buildVisit("checked_in"));

  await pressControl("I’m leaving");

  expect(await screen.findByText(/^You checked out at 18:02\./)).toBeVisible();
});

test("a repeat offers no departure", async () => {
  await renderVisit(buildVisit("just_arrived"));

  await screen.findByText("Welcome, Mina Park!");
  expect(screen.queryByText("I’m leaving")).not.toBeOnTheScreen();
});

test("That’s not me clears the number", async () => {
  await renderVisit(buildVisit("expected"));

  await pressControl("That’s not me");

  expect(screen.getByLabelText("0 of 4 digits typed")).toBeVisible();
});

test("a pending check-in cannot be dismissed", async () => {
  mockOperation("recordKioskArrival", createDeferredReply().getReply);
  await renderVisit(buildVisit("expected"));

  await pressControl("I’m here");

  expect(
    await screen.findByRole("button", { name: "That’s not me", disabled: true }),
  ).toBeVisible();
});

test("a refusal shows the server's message", async () => {
  await renderVisit(REFUSAL);

  expect(await screen.findByText("Ask at the desk.")).toBeVisible();
});

test("a check-in without a response is not confirmed", async () => {
  await renderVisit(buildVisit("expected"));
  await screen.findByText("Hi, Mina Park!");
  disconnectApiServer();

  await pressControl("I’m here");

  expect(await screen.findByText("No connection")).toBeVisible();
});

test("the keys are disabled while offline", async () => {
  await renderKiosk();
  await screen.findByText("Maple Coding Academy");
  disconnectApiServer();

  await refetchScreen();

  await screen.findByText("The keypad is offline");
  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
});

test("a pause shows its end", async () => {
  await renderKiosk(buildKeypad({ paused_until: buildTimestamp("16:40") }));

  expect(await screen.findByText("Paused until 16:40")).toBeVisible();
});

test("a lookup by a revoked kiosk ends the keypad", async () => {
  await renderVisit(REVOCATION);

  expect(await screen.findByText("This kiosk has been turned off")).toBeVisible();
});

test("a revoked kiosk that went to sign-in is a normal app after a restart", async () => {
  const adapters = await renderKiosk(REVOCATION);
  await pressControl("Go to sign-in");
  await screen.findByText("E-mail me a code");

  await restartApp(adapters);

  expect(await screen.findByText("E-mail me a code")).toBeVisible();
});

describe("language", () => {
  const KOREAN_KEYPAD = buildKeypad({ language: "ko" });

  test("the academy's language replaces the device's", async () => {
    await renderKiosk(KOREAN_KEYPAD);

    expect(await screen.findByLabelText("지우기")).toBeVisible();
  });

  test("the keypad follows a change", async () => {
    await renderKiosk(KOREAN_KEYPAD);
    await screen.findByLabelText("지우기");
    mockOperation("getKeypad", buildKeypad({ language: "en" }));

    await refetchScreen();

    expect(await screen.findByLabelText("Delete digit")).toBeVisible();
  });

  test("it persists after a restart without a connection", async () => {
    const adapters = await renderKiosk(KOREAN_KEYPAD);
    await screen.findByLabelText("지우기");
    disconnectApiServer();

    await restartApp(adapters);

    expect(await screen.findByLabelText("지우기")).toBeVisible();
  });

  test("a former kiosk returns to the device's language", async () => {
    await renderKiosk(KOREAN_KEYPAD);
    await screen.findByLabelText("지우기");
    mockOperation("getKeypad", REVOCATION);
    await refetchScreen();

    await pressControl(buildHangulPattern("로그인 화면으로"));

    expect(await screen.findByText("E-mail me a code")).toBeVisible();
  });
});
