// In each test the connection drops after the response to a write, so that no refetch succeeds.
import { screen } from "@testing-library/react-native";

import { useSnackbarStore } from "@/state/snackbarStore";
import { disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildChild, buildNewAccount, buildParentAccount } from "@/testing/builders/accounts";
import { buildHome } from "@/testing/builders/progress";
import { enterText, openScreen, pressControl, renderApp, restartApp } from "@/testing/renderApp";
import { readStoredCache, waitForStoredText } from "@/testing/storage";

const { academy } = buildParentAccount();
const PENDING_JUN = buildChild({ id: "jun", name: "Jun Park", age: 8, consent_status: "pending" });

function mockLastOperation(name, reply) {
  mockOperation(name, () => {
    disconnectApiServer();
    return reply;
  });
}

test.each([
  ["first", buildNewAccount()],
  ["second", buildParentAccount()],
])("the invite code of a %s child leads to Consent", async (_, account) => {
  await renderApp(account);
  mockLastOperation("redeemInviteCode", { ...PENDING_JUN, academy });
  await openScreen("InviteCode");

  await enterText("Invite code", "ABCD2345");
  await pressControl("Mother", "radio");
  await pressControl("Continue");

  expect(await screen.findByText("Jun Park, age 8")).toBeOnTheScreen();
});

test("a given consent is shown as active", async () => {
  await renderApp(buildParentAccount({ children: [PENDING_JUN] }));
  mockLastOperation("grantConsent");
  await pressControl(/legal guardian/, "checkbox");
  await pressControl("Agree");
  await screen.findByRole("tab", { name: "Home" });

  await openScreen("Settings");

  expect(await screen.findByText("Withdraw consent")).toBeOnTheScreen();
});

test("an accepted staff invitation opens the staff tabs", async () => {
  const invitation = { id: "invitation", academy_name: academy.name, role: "teacher" };
  mockOperation("listReceivedInvitations", [invitation]);
  await renderApp(buildNewAccount());
  mockLastOperation("acceptStaffInvitation", academy);

  await pressControl("Accept");

  expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
});

test("a saved name is shown", async () => {
  await renderApp(buildParentAccount());
  mockLastOperation("updateDisplayName");
  await openScreen("Settings");

  await pressControl(/Grace Park/);
  await enterText("Name", "Grace Kim");
  await pressControl("Save");

  expect(await screen.findByText("Grace Kim")).toBeOnTheScreen();
});

describe("a withdrawal", () => {
  async function openWithdrawal() {
    mockOperation("getHome", buildHome());
    const adapters = await renderApp(buildParentAccount());
    await waitForStoredText("Python Beginner");
    mockLastOperation("withdrawConsent");
    await openScreen("Settings");
    await pressControl("Withdraw consent for Mina Park");
    return adapters;
  }

  test("has removed the child's data from storage when it is confirmed", async () => {
    await openWithdrawal();
    let cacheAtConfirmation;
    const unsubscribe = useSnackbarStore.subscribe(() => {
      cacheAtConfirmation = readStoredCache();
      unsubscribe();
    });

    await pressControl("Withdraw consent");

    await screen.findByText("You have withdrawn your consent.");
    expect(await cacheAtConfirmation).not.toContain("Python Beginner");
  });

  test("hides the child after an offline restart", async () => {
    const adapters = await openWithdrawal();
    await pressControl("Withdraw consent");
    await screen.findByText("You have withdrawn your consent.");

    await restartApp(adapters);

    expect(await screen.findByText("Mina Park’s data is hidden")).toBeOnTheScreen();
  });
});
