import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffMember } from "@/testing/builders/academy";
import { buildNewAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

test("a rejected deactivation shows the server's reason", async () => {
  const message = "The academy needs at least one admin.";
  mockOperation("getStaffDirectory", {
    members: [buildStaffMember({ role: "admin" })],
    invitations: [],
  });
  mockOperation("updateStaffMember", buildErrorResponse(409, { message }));
  await renderApp(buildStaffAccount("admin"));
  await openScreen("Staff");

  await pressControl(/Priya Nair/);
  await pressControl("Deactivate account");
  await pressControl("Deactivate");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("an invitation is sent with the chosen role", async () => {
  const requests = mockOperation("inviteStaffMember", ({ body }) => ({
    ...body,
    id: "invitation",
    status: "sending",
    is_expired: false,
  }));
  await renderApp(buildStaffAccount("admin"));
  await openScreen("InviteStaff");

  await enterText("Name", "Priya Nair");
  await enterText("E-mail address", "priya@example.com");
  await pressControl("Admin", "radio");
  await pressControl("Send invitation");

  await screen.findByText("We’ll send the invitation to priya@example.com");
  expect(requests[0].body.role).toBe("admin");
});

test("an invitee declines on Welcome", async () => {
  mockOperation("listReceivedInvitations", [
    { id: "oak", academy_name: "Oak Academy", role: "teacher" },
  ]);
  const requests = mockOperation("declineStaffInvitation");
  await renderApp(buildNewAccount());

  await pressControl("Decline");
  await screen.findByText("Decline this invitation?");
  await pressControl("Decline");

  await screen.findByText("Invitation declined");
  expect(requests[0].pathParameters.invitation_id).toBe("oak");
});
