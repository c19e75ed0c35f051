import { screen } from "@testing-library/react-native";

import { buildNewAccount } from "@/testing/builders/accounts";
import { renderApp } from "@/testing/renderApp";

test("a server that has closed academy creation offers no Create academy", async () => {
  await renderApp({ ...buildNewAccount(), is_academy_creation_open: false });

  await screen.findByText("Sign-up is closed");

  expect(screen.queryByRole("button", { name: "Create academy" })).not.toBeOnTheScreen();
});
