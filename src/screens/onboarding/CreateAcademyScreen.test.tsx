import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildNewAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

beforeEach(async () => {
  await renderApp(buildNewAccount());
  await openScreen("CreateAcademy");
  await enterText("Academy name", "Oak Academy");
  await enterText("Your name", "Helen Cho");
});

test("the form submits a time zone found by city", async () => {
  const requests = mockOperation("createAcademy", buildStaffAccount("admin").academy);

  await pressControl(/^Time zone/);
  await enterText("Search a city or country", "busan");
  await pressControl(/Seoul/, "radio");
  await pressControl("Create academy");

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toEqual({
    name: "Oak Academy",
    admin_name: "Helen Cho",
    phone_number: "",
    timezone: "Asia/Seoul",
  });
});

test("the form submits the phone number", async () => {
  const requests = mockOperation("createAcademy", buildStaffAccount("admin").academy);

  await enterText("Academy’s phone number", "02-555-0134");
  await pressControl("Create academy");

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body.phone_number).toBe("02-555-0134");
});

test("a field error from the server is shown", async () => {
  mockOperation(
    "createAcademy",
    buildErrorResponse(422, { fields: { timezone: "Choose a time zone from the list." } }),
  );

  await pressControl("Create academy");

  expect(await screen.findByText("Choose a time zone from the list.")).toBeOnTheScreen();
});

test("navigating back with unsaved input asks for confirmation", async () => {
  await pressControl("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
