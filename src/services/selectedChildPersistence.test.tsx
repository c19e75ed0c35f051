import { screen, waitFor } from "@testing-library/react-native";

import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { pressControl, renderApp, restartApp } from "@/testing/renderApp";

import { encryptedStorage } from "./encryptedStorage";

test("the selected child persists after a restart", async () => {
  const children = [buildChild(), buildChild({ id: "jun", name: "Jun Park" })];
  const adapters = await renderApp(buildParentAccount({ children }));
  await pressControl("Mina Park. Switch child");
  await pressControl(/Jun Park/, "radio");
  await waitFor(async () => expect(await encryptedStorage.getItem("selected-child")).toBe("jun"));

  await restartApp(adapters);

  expect(await screen.findByRole("button", { name: "Jun Park. Switch child" })).toBeOnTheScreen();
});
