import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount } from "@/testing/builders/accounts";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function renderSettings(account = buildParentAccount()) {
  const adapters = await renderApp(account);
  await openScreen("Settings");
  return adapters;
}

test("a saved name is shown in Settings", async () => {
  mockOperation("updateDisplayName", ({ body }) => {
    mockOperation("getAccount", buildParentAccount(body));
  });
  await renderSettings();

  await pressControl(/Grace Park/);
  await enterText("Name", "Grace Kim");
  await pressControl("Save");

  expect(await screen.findByText("Grace Kim")).toBeOnTheScreen();
});

test("a withdrawn consent can be reviewed again", async () => {
  const children = [buildChild({ consent_status: "withdrawn" })];
  await renderSettings(buildParentAccount({ children }));

  await pressControl("Review consent for Mina Park");

  expect(await screen.findByText("Mina Park, age 10")).toBeOnTheScreen();
});

test("the download opens the share sheet with the workbook", async () => {
  mockOperation("exportChildData", new Response(new Uint8Array([80, 75])));
  const { sharing } = await renderSettings();

  await pressControl(/Download my child’s data/);

  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith(
      "Codetrail - Mina Park.xlsx",
      new Uint8Array([80, 75]),
    ),
  );
});

test("a failed download shows the reason", async () => {
  mockOperation("exportChildData", buildErrorResponse(404, { message: "No longer available." }));
  await renderSettings();

  await pressControl(/Download my child’s data/);

  expect(await screen.findByText("No longer available.")).toBeOnTheScreen();
});
