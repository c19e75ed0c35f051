import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { useGradingStore } from "@/drafts/store";
import { buildErrorResponse, disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildTimestamp, buildToday } from "@/testing/builders/attendance";
import { buildKeypad, buildKiosk } from "@/testing/builders/kiosks";
import {
  enterText,
  openScreen,
  pressControl,
  refetchScreen,
  renderApp,
  restartApp,
} from "@/testing/renderApp";
import { waitForStoredDraftText, waitForStoredText } from "@/testing/storage";

const DRAFT = { classId: "a", date: "2026-06-01", className: "Python", savedAt: 0, students: {} };

async function renderKiosks(...kiosks) {
  mockOperation("getToday", buildToday());
  mockOperation("listKiosks", kiosks);
  mockOperation("createKiosk", { token: "kiosk-secret" });
  mockOperation("getKeypad", buildKeypad());
  const adapters = await renderApp(buildStaffAccount("admin"));
  await openScreen("Kiosks");
  return adapters;
}

async function openSetupConfirmation() {
  await pressControl("Use this device as a kiosk");
  await enterText("Name", "Front door");
  await pressControl("Start kiosk");
  await screen.findByText("Sign out and start the kiosk?");
}

async function setUpKiosk() {
  await openSetupConfirmation();
  await pressControl("Start kiosk");
}

async function listEncryptedItems() {
  const names = await AsyncStorage.getAllKeys();
  return names.filter((name) => name.startsWith("encrypted:"));
}

describe("setup", () => {
  test("the keypad returns after a restart", async () => {
    const adapters = await renderKiosks();
    await setUpKiosk();
    await screen.findByText("Type your number");

    await restartApp(adapters);

    expect(await screen.findByText("Type your number")).toBeVisible();
  });

  test("the session token is removed", async () => {
    const { secureStorage } = await renderKiosks();

    await setUpKiosk();

    await screen.findByText("Type your number");
    expect(await secureStorage.getItem("session-token")).toBeNull();
  });

  test("the push token is deleted", async () => {
    const { push } = await renderKiosks();

    await setUpKiosk();

    await screen.findByText("Type your number");
    expect(push.unregisterDevice).toHaveBeenCalled();
  });

  test("cached screens and drafts are removed", async () => {
    await renderKiosks(buildKiosk());
    useGradingStore.setState({ drafts: [DRAFT] });
    await Promise.all([waitForStoredText("Front door"), waitForStoredDraftText("Python")]);

    await setUpKiosk();

    await waitFor(async () => expect(await listEncryptedItems()).toEqual([]));
  });

  test("an interrupted setup is completed at the next start", async () => {
    const adapters = await renderKiosks();
    await adapters.secureStorage.setItem("kiosk-token", "kiosk-secret");

    await restartApp(adapters);

    expect(await adapters.secureStorage.getItem("session-token")).toBeNull();
  });

  test("the confirmation warns of unpublished grading", async () => {
    await renderKiosks();
    useGradingStore.setState({ drafts: [DRAFT] });

    await openSetupConfirmation();

    expect(screen.getByText(/grading that you haven’t published/)).toBeOnTheScreen();
  });

  test("a failed request keeps the session", async () => {
    const { secureStorage } = await renderKiosks();
    mockOperation("createKiosk", buildErrorResponse(500));

    await setUpKiosk();

    await screen.findByText("Failed.");
    expect(await secureStorage.getItem("session-token")).toBe("session-token");
  });
});

describe("list", () => {
  test("a row shows the last contact", async () => {
    await renderKiosks(buildKiosk());

    expect(await screen.findByText("Last online: Mon 1 June, 15:58")).toBeVisible();
  });

  test("a cached row does not claim that the kiosk is online", async () => {
    await renderKiosks(buildKiosk());
    await screen.findByText("Online");
    disconnectApiServer();

    await refetchScreen();

    expect(screen.queryByText("Online")).not.toBeOnTheScreen();
  });

  test("a rename sends the base version", async () => {
    const requests = mockOperation("renameKiosk", buildKiosk());
    await renderKiosks(buildKiosk());
    await pressControl(/Front door/);
    await pressControl("Rename");

    await enterText("Name", "Hall");
    await pressControl("Save");

    await screen.findByText("Kiosk renamed");
    expect(requests).toMatchObject([{ body: { name: "Hall", base_version: "1" } }]);
  });

  test("a paused kiosk can be resumed", async () => {
    const requests = mockOperation("resumeKiosk");
    await renderKiosks(buildKiosk({ paused_until: buildTimestamp("16:40") }));
    await pressControl(/Front door/);

    await pressControl("Resume now");

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test("a revoked kiosk leaves the list", async () => {
    mockOperation("revokeKiosk");
    await renderKiosks(buildKiosk());
    await pressControl(/Front door/);
    await pressControl("Revoke kiosk");
    mockOperation("listKiosks", []);

    await pressControl("Revoke");

    expect(await screen.findByText("No kiosk yet")).toBeVisible();
  });
});
