import { screen, waitFor } from "@testing-library/react-native";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildChild, buildParentAccount, buildStaffAccount } from "@/testing/builders/accounts";
import { buildHome } from "@/testing/builders/progress";
import { buildStudentProfile } from "@/testing/builders/students";
import { openScreen, pressControl, renderApp } from "@/testing/renderApp";

const QUESTION = "See what Mina Park builds";

beforeEach(() => {
  mockOperation("getHome", buildHome());
});

function renderParent(childFields = {}) {
  const child = buildChild({ photo_consent_status: "unasked", ...childFields });
  return renderApp(buildParentAccount({ children: [child] }));
}

function mockAnswer(resultingStatus) {
  return mockOperation("answerPhotoConsent", () => {
    const child = buildChild({ photo_consent_status: resultingStatus });
    mockOperation("getAccount", buildParentAccount({ children: [child] }));
    return child;
  });
}

test("Consent sends the optional answer with the version of its text", async () => {
  const requests = mockOperation("grantConsent");
  await renderParent({ consent_status: "pending" });

  await pressControl(/legal guardian and I agree/, "checkbox");
  await pressControl("No photos", "radio");
  await pressControl("Agree");

  await waitFor(() =>
    expect(requests[0].body.photo_consent).toEqual({
      answer: "refuse",
      text_version: 1,
      text_language: "en",
    }),
  );
});

test("a guardian allows photos from Home", async () => {
  const requests = mockAnswer("agreed");
  await renderParent();

  await pressControl("Review photo consent");
  await pressControl("Allow photos");

  await screen.findByText("You have allowed project photos.");
  expect(requests[0].body).toEqual({ answer: "agree", text_version: 1, text_language: "en" });
});

test("Home stops asking after Decide later", async () => {
  mockAnswer("undecided");
  await renderParent();

  await pressControl("Decide later");

  await screen.findByText("You can allow photos later in Settings.");
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});

test("Home keeps asking after a failed answer", async () => {
  mockOperation("answerPhotoConsent", buildErrorResponse(500));
  await renderParent();

  await pressControl("Decide later");

  await screen.findByText("Failed.");
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test("Settings withdraws the photo consent after a confirmation", async () => {
  mockAnswer("withdrawn");
  await renderParent({ photo_consent_status: "agreed" });
  await openScreen("Settings");

  await pressControl(/^Project photos/);
  await pressControl("Stop photos");
  await screen.findByText("Stop photos of Mina Park?");
  await pressControl("Stop photos");

  expect(await screen.findByText("No photos")).toBeOnTheScreen();
});

test("Settings opens the archive's link in the viewer", async () => {
  mockOperation("getChildArchiveLink", { url: "https://example.com/files/exports/token" });
  const { viewer } = await renderParent();
  await openScreen("Settings");

  await pressControl(/^Download with project files/);

  await waitFor(() =>
    expect(viewer.openUrl).toHaveBeenCalledWith("https://example.com/files/exports/token"),
  );
});

test("staff see a guardian's answer on the student's page", async () => {
  mockOperation("getStudentProfile", buildStudentProfile());
  await renderApp(buildStaffAccount("teacher"));

  await openScreen("Student", { studentId: "mina" });

  expect(await screen.findByText("Photos allowed")).toBeOnTheScreen();
});
