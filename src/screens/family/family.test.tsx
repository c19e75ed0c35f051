import { screen } from "@testing-library/react-native";

import { startSession } from "@/services/session";
import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildChild, buildNewAccount, buildParentAccount } from "@/testing/builders/accounts";
import { buildHome } from "@/testing/builders/progress";
import { buildHangulPattern, storeChosenLanguage } from "@/testing/language";
import { enterText, openScreen, pressControl, renderApp } from "@/testing/renderApp";

const PENDING_JUN = buildChild({ id: "jun", name: "Jun Park", age: 8, consent_status: "pending" });
const PENDING_ACCOUNT = buildParentAccount({ children: [PENDING_JUN] });
const TWO_CHILD_ACCOUNT = buildParentAccount({ children: [buildChild(), PENDING_JUN] });

beforeEach(() => {
  mockOperation("getHome", buildHome());
});

async function submitInviteCode() {
  await enterText("Invite code", " abcd-2345");
  await pressControl("Mother", "radio");
  await pressControl("Continue");
}

function mockRedemption(nextAccount) {
  mockOperation("redeemInviteCode", () => {
    mockOperation("getAccount", nextAccount);
    return { ...PENDING_JUN, academy: nextAccount.academy };
  });
}

test("the first invite code leads to Consent", async () => {
  await renderApp(buildNewAccount());
  mockRedemption(PENDING_ACCOUNT);

  await pressControl("Enter invite code");
  await submitInviteCode();

  expect(await screen.findByText("Jun Park, age 8")).toBeOnTheScreen();
});

test("the code of a second child leads to that child's Consent", async () => {
  await renderApp(buildParentAccount());
  mockRedemption(TWO_CHILD_ACCOUNT);
  await openScreen("Settings");

  await pressControl("Add a child");
  await submitInviteCode();

  expect(await screen.findByText("Jun Park, age 8")).toBeOnTheScreen();
});

test("a rejected code stays in its field", async () => {
  const fields = { code: "Code invalid or expired" };
  mockOperation("redeemInviteCode", buildErrorResponse(422, { fields }));
  await renderApp(buildNewAccount());

  await pressControl("Enter invite code");
  await submitInviteCode();

  await screen.findByText("Code invalid or expired");
  expect(screen.getByLabelText("Invite code")).toHaveDisplayValue(" abcd-2345");
});

test("signing in opens Consent for a pending child", async () => {
  mockOperation("getAccount", TWO_CHILD_ACCOUNT);

  await startSession("session-token", await renderApp(null));

  expect(await screen.findByText("Jun Park, age 8")).toBeOnTheScreen();
});

test("a restart opens Home if another child has consent", async () => {
  await renderApp(TWO_CHILD_ACCOUNT);

  expect(await screen.findByText("Python Beginner")).toBeOnTheScreen();
});

test("agreeing requires the checkbox", async () => {
  await renderApp(PENDING_ACCOUNT);

  await pressControl("Agree");

  expect(await screen.findByText("Tick the box to agree.")).toBeOnTheScreen();
});

test("agreeing sends the guardian's name and the text version", async () => {
  const requests = mockOperation("grantConsent");
  await renderApp(PENDING_ACCOUNT);

  await pressControl(/legal guardian/, "checkbox");
  await pressControl("Agree");

  await screen.findByRole("tab", { name: "Home" });
  expect(requests[0].body).toEqual({
    guardian_name: "Grace Park",
    text_version: 3,
    text_language: "en",
  });
});

test("agreeing to the Korean texts sends that language with both consents", async () => {
  const requests = mockOperation("grantConsent");
  await storeChosenLanguage("ko");
  await renderApp(PENDING_ACCOUNT);

  await pressControl(buildHangulPattern("법정대리인"), "checkbox");
  await pressControl(buildHangulPattern("사진 허용"), "radio");
  await pressControl(buildHangulPattern("동의"));

  await screen.findByRole("tab", { name: "홈" });
  expect(requests[0].body).toMatchObject({
    text_language: "ko",
    photo_consent: { text_language: "ko" },
  });
});

test("declining keeps the child's data hidden", async () => {
  await renderApp(PENDING_ACCOUNT);

  await pressControl("Decline");
  await screen.findByText("Decline for Jun Park?");
  await pressControl("Decline");

  expect(await screen.findByText("Jun Park’s data is hidden")).toBeOnTheScreen();
});
