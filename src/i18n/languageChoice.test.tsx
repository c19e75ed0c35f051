import { act, screen, waitFor } from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { create } from "zustand";

import { buildErrorResponse, mockOperation } from "@/testing/apiServer";
import { buildNewAccount, buildParentAccount } from "@/testing/builders/accounts";
import { buildMessagesTab } from "@/testing/builders/conversations";
import { buildMeetingSlot } from "@/testing/builders/meetings";
import { renderWithDraft } from "@/testing/grading";
import { buildHangulPattern, storeChosenLanguage } from "@/testing/language";
import {
  enterText,
  openScreen,
  pressControl,
  refetchScreen,
  renderApp,
  restartApp,
} from "@/testing/renderApp";

jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));

const usePhoneStore = create(() => ({ languageCodes: ["en"] }));

function useFakeLocales() {
  return usePhoneStore().languageCodes.map((languageCode) => ({ languageCode }));
}

function setPhoneLanguages(...languageCodes: string[]) {
  return act(async () => usePhoneStore.setState({ languageCodes }));
}

function findKoreanHeading(text: string) {
  return screen.findByRole("heading", { name: buildHangulPattern(text) });
}

async function chooseKorean() {
  await pressControl(/Language/);
  await pressControl(buildHangulPattern("한국어"), "radio");
}

async function renderSettings(account = buildNewAccount()) {
  const adapters = await renderApp(account);
  await openScreen("Settings");
  return adapters;
}

beforeEach(() => {
  jest.mocked(useLocales).mockImplementation(useFakeLocales);
  usePhoneStore.setState({ languageCodes: ["en"] });
  mockOperation("updateLanguage");
});

test("the app uses the phone's first language that has a catalog", async () => {
  await setPhoneLanguages("ja", "ko", "en");

  await renderApp(null);

  expect(await findKoreanHeading("로그인")).toBeOnTheScreen();
});

test("the app is English if no language of the phone has a catalog", async () => {
  await setPhoneLanguages("ja");

  await renderApp(null);

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

test("a chosen language overrides the phone's", async () => {
  await setPhoneLanguages("ko");
  await storeChosenLanguage("en");

  await renderApp(null);

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

test("the app follows the phone again after the choice is cleared", async () => {
  await setPhoneLanguages("ko");
  await storeChosenLanguage("en");
  const adapters = await renderApp(null);

  await pressControl("Language: English");
  await pressControl(/Same as this phone/, "radio");
  await restartApp(adapters);

  expect(await findKoreanHeading("로그인")).toBeOnTheScreen();
});

test("a choice on Sign in keeps the typed address", async () => {
  await renderApp(null);
  await enterText("E-mail address", "grace@exam");

  await chooseKorean();

  expect(await screen.findByLabelText("이메일 주소")).toHaveDisplayValue("grace@exam");
});

test("a choice persists after a restart", async () => {
  const adapters = await renderApp(null);

  await chooseKorean();
  await restartApp(adapters);

  expect(await findKoreanHeading("로그인")).toBeOnTheScreen();
});

test("a choice persists after a sign-out", async () => {
  await setPhoneLanguages("ko");
  await storeChosenLanguage("en");
  const adapters = await renderSettings();

  await pressControl("Sign out");
  await screen.findByText("Sign out?");
  await pressControl("Sign out");
  await screen.findByLabelText("E-mail address");
  await restartApp(adapters);

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

test("Settings stays open in the chosen language", async () => {
  await renderSettings();

  await chooseKorean();

  expect(await findKoreanHeading("설정")).toBeOnTheScreen();
});

test("the tabs behind Settings change language", async () => {
  await renderSettings(buildParentAccount());

  await chooseKorean();
  await pressControl("뒤로");

  expect(await screen.findByRole("tab", { name: "출결" })).toBeOnTheScreen();
});

test("a screen outside the navigators follows a change of the phone's language", async () => {
  await renderApp(buildNewAccount());
  mockOperation("getAccount", buildErrorResponse(426, { code: "app_outdated" }));
  await refetchScreen();
  await screen.findByRole("heading", { name: "Update Codetrail" });

  await setPhoneLanguages("ko");

  expect(await findKoreanHeading("업데이트가 필요해요")).toBeOnTheScreen();
});

describe("a change of the phone's language", () => {
  test("keeps the input of an open form", async () => {
    await renderApp(buildNewAccount());
    await openScreen("CreateAcademy");
    await enterText("Academy name", "Oak Academy");

    await setPhoneLanguages("ko");

    expect(screen.getByLabelText("Academy name")).toHaveDisplayValue("Oak Academy");
  });

  test("keeps the input of a sheet on a tab", async () => {
    mockOperation("getMessagesTab", buildMessagesTab());
    mockOperation("listOpenSlots", [buildMeetingSlot()]);
    await renderApp(buildParentAccount());
    await pressControl("Messages", "tab");
    await pressControl("Book Meeting");
    await enterText("Note for the teacher", "Loops");

    await setPhoneLanguages("ko");

    expect(screen.getByLabelText("Note for the teacher")).toHaveDisplayValue("Loops");
  });

  test("applies when the form closes", async () => {
    await renderApp(buildParentAccount());
    await openScreen("DisplayName");
    await setPhoneLanguages("ko");

    await pressControl("Back");

    expect(await screen.findByRole("tab", { name: "출결" })).toBeOnTheScreen();
  });

  test("closes a dialog on a tab", async () => {
    await renderWithDraft();
    await pressControl("Discard draft");
    await screen.findByText("Discard this draft?");

    await setPhoneLanguages("ko");

    await waitFor(() => expect(screen.queryByText("Discard this draft?")).not.toBeOnTheScreen());
  });
});
