import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildNewAccount } from "@/testing/builders/accounts";
import { enterText, pressControl, renderApp } from "@/testing/renderApp";
import { getServerUrl } from "@/testing/httpServer";

test("deleting the account removes the session from the phone", async () => {
  mockOperation("deleteAccount");
  const { secureStorage } = await renderApp(buildNewAccount());
  await pressControl("Settings");
  await pressControl("Delete account");

  await enterText("Type “DELETE” to confirm", "DELETE");
  await pressControl("Delete my account");

  await screen.findByText("Your account has been deleted.");
  expect(await secureStorage.getItem("session-token")).toBeNull();
});

test.each([
  ["Privacy policy", "/privacy?lang=en"],
  ["Account deletion", "/account-deletion?lang=en"],
])("the sign-in screen links %s to the server's %s", async (linkName, expectedPath) => {
  const { viewer } = await renderApp(null);

  await pressControl(linkName, "link");

  expect(viewer.openUrl).toHaveBeenCalledWith(getServerUrl() + expectedPath);
});
