import { screen } from "@testing-library/react-native";

import { mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildGuardianInvitation } from "@/testing/builders/rosters";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

async function openInvitations(invitation) {
  mockOperation("listGuardianInvitations", {
    results: [invitation],
    next_cursor: null,
    guardian_counts: { not_invited: 0, invited: 3, joined: 1 },
  });
  await renderApp(buildStaffAccount("admin"));
  await openScreen("Invitations");
}

test("Resend invites the row's address for the row's student", async () => {
  const requests = mockOperation("inviteGuardian");
  await openInvitations(buildGuardianInvitation({ status: "expired" }));

  await pressControl("Resend to paul@example.com");

  await screen.findByText("Sending the invitation to paul@example.com");
  expect(requests).toMatchObject([
    { pathParameters: { student_id: "mina" }, body: { email: "paul@example.com" } },
  ]);
});

test("a guardian who has joined has no Resend", async () => {
  await openInvitations(buildGuardianInvitation({ status: "consented" }));

  await screen.findByText("Consented");

  expect(screen.queryByRole("button", { name: "Resend to paul@example.com" })).toBeNull();
});

test("resending to everyone asks for confirmation", async () => {
  await openInvitations(buildGuardianInvitation());

  await pressControl("Resend to 3 guardians");

  expect(await screen.findByText("Resend to 3 guardians?")).toBeOnTheScreen();
});
