import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import { buildStudentProfile } from "@/testing/builders/students";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

const INVITE_CODE = { id: "code-1", code: "ABCD2345", expires_at: "2026-06-15T15:00:00+09:00" };

async function renderStudent(role, overrides = {}) {
  mockOperation("getStudentProfile", buildStudentProfile(overrides));
  const adapters = await renderApp(buildStaffAccount(role));
  await openScreen("Student", { studentId: "mina" });
  await screen.findByText("Age 10 · Elementary school");
  return adapters;
}

test("a new invite code can be shared", async () => {
  const { sharing } = await renderStudent("admin");
  mockOperation("createInviteCode", INVITE_CODE);
  mockOperation("getStudentProfile", buildStudentProfile({ invite_codes: [INVITE_CODE] }));

  await pressControl("Invite with a code");
  await pressControl("Share code");

  expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining("ABCD-2345"));
});

test("a failure of the share sheet is shown", async () => {
  const { sharing } = await renderStudent("admin", { invite_codes: [INVITE_CODE] });
  sharing.shareText.mockRejectedValue(new Error("Failed to open share dialog"));

  await pressControl(/ABCD-2345/);
  await pressControl("Share code");

  expect(await screen.findByText("We couldn’t share that. Please try again.")).toBeOnTheScreen();
});

test("a guardian's row names the language of their consent", async () => {
  await renderStudent("teacher");

  expect(screen.getByText(/Consent text: English/)).toBeOnTheScreen();
});

test("a guardian is unlinked after confirmation", async () => {
  const requests = mockOperation("unlinkGuardian");
  await renderStudent("admin");

  await pressControl("Remove Grace Park");
  await pressControl("Remove guardian");

  await screen.findByText("Guardian removed");
  expect(requests[0].pathParameters).toEqual({ guardian_link_id: "grace-link" });
});

test.each(["Remove Grace Park", "End paper consent"])(
  "%s first says that staff can record nothing without consent",
  async (buttonName) => {
    const paperConsent = { guardian_name: "Grace Park", signed_on: "2026-05-29" };
    await renderStudent("admin", { paper_consent: paperConsent });

    await pressControl(buttonName);

    expect(await screen.findByText(/Staff can record no attendance .* under 14/)).toBeOnTheScreen();
  },
);

test("missing consent states that recording is blocked", async () => {
  await renderStudent("teacher", { is_consent_missing: true, is_recording_allowed: false });

  expect(screen.getByText(/Attendance and grades can’t be recorded/)).toBeOnTheScreen();
});

test("missing consent leads to inviting the first guardian", async () => {
  await renderStudent("admin", { is_consent_missing: true, guardians: [] });

  await pressControl(/Invite a guardian/);

  expect(await screen.findByLabelText("Guardian’s e-mail address")).toBeOnTheScreen();
});

test("enrolling without a class to join leads to a new class", async () => {
  mockOperation("listClasses", []);
  mockOperation("listCourses", []);
  mockOperation("getStaffDirectory", { members: [], invitations: [] });
  await renderStudent("admin");

  await pressControl("Enrol in a class");
  await pressControl("Add a class");

  expect(await screen.findByRole("heading", { name: "New class" })).toBeOnTheScreen();
});

test("the page of a deleted student leads back", async () => {
  mockOperation("getStudentProfile", buildErrorResponse(404));
  await renderApp(buildStaffAccount("teacher"));
  await openScreen("Student", { studentId: "mina" });

  await pressControl("Go back");

  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
});

test("a teacher sees no admin control", async () => {
  await renderStudent("teacher", { is_consent_missing: true });

  const name = /^(Edit student|Enrol|Invite|Remove|Record paper|Archive)/;
  expect(screen.queryByRole("button", { name })).not.toBeOnTheScreen();
});

test("a student without records is deleted after confirmation", async () => {
  const requests = mockOperation("deleteStudent");
  await renderStudent("admin", { has_records: false });

  await pressControl("Delete student");
  await pressControl("Delete");

  await screen.findByText("Mina Park deleted");
  expect(requests[0].pathParameters).toEqual({ student_id: "mina" });
});

test("a student with records cannot be deleted", async () => {
  await renderStudent("admin");

  expect(screen.queryByText("Delete student")).not.toBeOnTheScreen();
});
