import { screen } from "@testing-library/react-native";

import { disconnectApiServer, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildGuardianInvitation } from "@/testing/builders/rosters";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

const REFUSED_INVITATION = buildGuardianInvitation({
  id: "refused",
  email: "refused@example.com",
  status: "undeliverable",
});

function buildPage(results, overrides = {}) {
  return {
    results,
    next_cursor: null,
    guardian_counts: { not_delivered: 1, not_invited: 0, waiting: 0, invited: 3, joined: 1 },
    daily_limit: 500,
    over_limit_count: 0,
    ...overrides,
  };
}

async function openInvitations(invitation, overrides = {}) {
  mockOperation("listGuardianInvitations", buildPage([REFUSED_INVITATION, invitation], overrides));
  await renderApp(buildStaffAccount("admin"));
  await openScreen("Invitations");
  await screen.findByText(invitation.email);
}

test("Resend sends the row's invitation", async () => {
  const requests = mockOperation("sendGuardianInvitation");
  await openInvitations(buildGuardianInvitation({ id: "paul", status: "expired" }));

  await pressControl("Resend to paul@example.com");

  await screen.findByText("We’ll send the invitation to paul@example.com");
  expect(requests).toMatchObject([{ pathParameters: { invitation_id: "paul" } }]);
});

test("a guardian who has joined has no Resend", async () => {
  await openInvitations(buildGuardianInvitation({ status: "consented" }));

  await screen.findByText("Consented");

  expect(
    screen.queryByRole("button", { name: "Resend to paul@example.com" }),
  ).not.toBeOnTheScreen();
});

test("resending to everyone asks for confirmation", async () => {
  await openInvitations(buildGuardianInvitation());

  await pressControl("Resend to 3 guardians");

  expect(await screen.findByText("Resend to 3 guardians?")).toBeOnTheScreen();
});

test("the Not delivered filter works offline", async () => {
  await openInvitations(buildGuardianInvitation());
  disconnectApiServer();

  await pressControl("Not delivered · 1", "radio");

  await screen.findByText(/^Offline/);
  expect(screen.getByText(/@example.com$/)).toHaveTextContent("refused@example.com");
});

test("the Not delivered filter resends to its own group", async () => {
  const requests = mockOperation("inviteGuardianGroup", { guardian_count: 1, over_limit_count: 0 });
  await openInvitations(buildGuardianInvitation());
  mockOperation("listGuardianInvitations", buildPage([REFUSED_INVITATION]));
  await pressControl("Not delivered · 1", "radio");

  await pressControl("Resend to 1 guardian");
  await pressControl("Resend");

  await screen.findByText("Sending 1 invitation");
  expect(requests).toMatchObject([{ body: { group: "not_delivered" } }]);
});

test("invitations over the daily limit are explained", async () => {
  await openInvitations(buildGuardianInvitation({ status: "waiting" }), { over_limit_count: 120 });

  expect(screen.getByText(/500 invitations a day. We’ll send the remaining 120/)).toBeOnTheScreen();
});
