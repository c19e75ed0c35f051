import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";

import { encryptedStorage } from "@/services/encryptedStorage";
import { endSession, startSession } from "@/services/session";
import { useLanguageStore } from "@/state/languageStore";
import {
  buildProxyResponse,
  createDeferredReply,
  disconnectApiServer,
  mockOperation,
} from "@/testing/apiServer";
import { buildStaffAccount } from "@/testing/builders/accounts";
import {
  buildGradeEntry,
  buildGrading,
  buildGradingStudent,
  buildSheet,
} from "@/testing/builders/grading";
import {
  DRAFT_SUMMARY,
  mockRequestedSheet,
  renderGrading,
  renderWithDraft,
} from "@/testing/grading";
import { buildHangulPattern } from "@/testing/language";
import { enterText, openScreen, pressControl, restartApp } from "@/testing/renderApp";
import { emitEvent } from "@/testing/socketServer";
import { waitForStoredDraftText } from "@/testing/storage";

const INITIAL_SUMMARY = "Own unit · 120 min";

test("the draft persists after a tab change", async () => {
  await renderWithDraft();

  await pressControl(/Students/, "tab");
  await pressControl(/Grading/, "tab");

  expect(await screen.findByText(DRAFT_SUMMARY)).toBeOnTheScreen();
});

test("the draft persists after a restart", async () => {
  await restartApp(await renderWithDraft());

  await openScreen("Tabs", { screen: "Grading" });

  expect(await screen.findByText(DRAFT_SUMMARY)).toBeOnTheScreen();
});

test("a draft that was written in English is shown in Korean after a language change", async () => {
  await renderWithDraft();

  await act(async () => useLanguageStore.setState({ chosenLanguage: "ko" }));
  await pressControl(buildHangulPattern("평가"), "tab");

  expect(
    await screen.findByText(buildHangulPattern("학생별 단원 · 120분 · 코멘트")),
  ).toBeOnTheScreen();
});

test("the draft persists after a timeout", async () => {
  mockOperation("publishGrades", buildProxyResponse(504));
  await renderWithDraft();

  await pressControl("Publish for 2 students");

  await screen.findByText(/Your draft is kept/);
  expect(screen.getByText(DRAFT_SUMMARY)).toBeOnTheScreen();
});

test("the draft is stored encrypted", async () => {
  await renderWithDraft();

  expect(await AsyncStorage.getItem("encrypted:grading-drafts")).not.toContain("We wrote loops.");
});

test("the next session does not see the draft", async () => {
  const adapters = await renderWithDraft();

  await act(() => endSession(adapters));
  await act(() => startSession("next-token", adapters));
  await pressControl(/Grading/, "tab");

  expect(await screen.findByText(INITIAL_SUMMARY)).toBeOnTheScreen();
});

test("discarding the draft restores the sheet", async () => {
  await renderWithDraft();

  await pressControl("Discard draft");
  await pressControl("Discard");

  expect(await screen.findByText(INITIAL_SUMMARY)).toBeOnTheScreen();
});

test("another class's sheet links back to the draft", async () => {
  await renderWithDraft();
  mockRequestedSheet();
  await pressControl("Change class or date");
  await pressControl(/^Kids IT/, "radio");
  await pressControl("Open");
  await screen.findByText("Unpublished draft: Python Beginner A · Mon 1 June");

  await pressControl("Open");

  expect(await screen.findByText(DRAFT_SUMMARY)).toBeOnTheScreen();
});

test("a sheet that cannot load offline links back to the draft", async () => {
  await renderWithDraft();
  await pressControl("Change class or date");
  await pressControl(/^Kids IT/, "radio");
  disconnectApiServer();
  await pressControl("Open");
  await screen.findByText("We couldn’t load your class");

  await pressControl("Open");

  expect(await screen.findByText(DRAFT_SUMMARY)).toBeOnTheScreen();
});

test("a sheet that is still loading links back to the draft", async () => {
  await renderWithDraft();
  await pressControl("Change class or date");
  await pressControl(/^Kids IT/, "radio");
  mockOperation("getGrading", createDeferredReply().getReply);

  await pressControl("Open");

  expect(await screen.findByText(/^Unpublished draft: Python Beginner A/)).toBeOnTheScreen();
});

test("a draft is dropped once its timed-out publish turns out to be saved", async () => {
  const requests = mockOperation("publishGrades", buildProxyResponse(504));
  await renderGrading();
  await pressControl("Publish for 2 students");
  await screen.findByText("Discard draft");
  await waitFor(() => expect(requests).toHaveLength(1));
  const entry = buildGradeEntry({ minutes: 120, xp: 120, publish_id: requests[0].body.id });
  mockOperation("getGrading", buildGrading(buildSheet({ entry }, { entry })));

  await emitEvent("user:daniel", "progress.updated");

  await waitFor(() => expect(screen.queryByText("Discard draft")).not.toBeOnTheScreen());
});

test("a student who was deleted while the app was closed is removed from the draft", async () => {
  const adapters = await renderGrading();
  await enterText("Comment for Ava Chen", "Focused.");
  await enterText("Comment for Leo Kim", "Curious.");
  await waitForStoredDraftText("Curious.");
  mockOperation("getAccount", { ...buildStaffAccount("teacher"), deleted_student_count: 1 });
  mockOperation("getGrading", buildGrading({ ...buildSheet(), students: [buildGradingStudent()] }));

  await restartApp(adapters);

  await waitFor(async () => {
    const { drafts } = JSON.parse(await encryptedStorage.getItem("grading-drafts"));
    expect(Object.keys(drafts[0].students)).toEqual(["ava"]);
  });
});
