import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildAdminDeletionRequest, buildDeletionRequest } from "@/testing/builders/deletion";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function openAsParent(deletionRequests) {
  mockOperation("listOwnDeletionRequests", deletionRequests);
  await renderApp(buildParentAccount({ children: [buildChild({ consent_status: "withdrawn" })] }));
  await openScreen("DataDeletion");
}

async function openAsAdmin(deletionRequest) {
  mockOperation("listDeletionRequests", [deletionRequest]);
  await renderApp(buildStaffAccount("admin"));
  await openScreen("DeletionRequests");
}

test.each([
  [/^Mina Park/, "mina"],
  [/^Your account/, null],
])("a parent without consent requests the deletion of %s", async (rowName, expectedStudentId) => {
  const requests = mockOperation("createDeletionRequest", buildDeletionRequest());
  await openAsParent([]);

  await pressControl(rowName);
  await enterText("Type “DELETE” to confirm", "DELETE");
  await pressControl("Request deletion");

  await screen.findByText("Request sent to the academy");
  expect(requests[0].body).toEqual({ student_id: expectedStudentId, confirmation: "DELETE" });
});

test("a parent sees the reason for a rejection", async () => {
  await openAsParent([buildDeletionRequest({ status: "rejected", rejection_reason: "Call us." })]);

  expect(await screen.findByText("Reason: Call us.")).toBeOnTheScreen();
});

test.each([
  [24, "24 days left"],
  [1, "1 day left"],
  [0, "Due today"],
  [-1, "Overdue"],
])("days_left=%i reads %s", async (daysLeft, expectedLabel) => {
  await openAsAdmin(buildAdminDeletionRequest({ days_left: daysLeft }));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test("an admin is warned if the requester is no longer linked", async () => {
  await openAsAdmin(buildAdminDeletionRequest({ guardian_links: [] }));

  await pressControl(/^Mina Park/);

  expect(await screen.findByText(/no longer linked/)).toBeOnTheScreen();
});

test("an admin is warned that deleting an account can end the recording of its children", async () => {
  await openAsAdmin(buildAdminDeletionRequest({ student_id: null, subject_name: "Grace Park" }));

  await pressControl(/^Grace Park/);

  expect(await screen.findByText(/^Staff can record no attendance .* under 14/)).toBeOnTheScreen();
});

test("a wrong name is shown as a field error", async () => {
  mockOperation(
    "completeDeletionRequest",
    buildErrorResponse(422, { fields: { confirmation: "Wrong name." } }),
  );
  await openAsAdmin(buildAdminDeletionRequest());
  await pressControl(/^Mina Park/);

  await enterText("Type “Mina Park” to confirm", "Jun Park");
  await pressControl("Delete and mark done");

  expect(await screen.findByText("Wrong name.")).toBeOnTheScreen();
});
