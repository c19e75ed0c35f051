import { focusManager } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { useLanguageStore } from "@/state/languageStore";
import { buildProxyResponse, mockOperation, mockProxyResponse } from "@/testing/apiServer";
import { buildNewAccount, buildParentAccount } from "@/testing/builders/accounts";
import { storeChosenLanguage } from "@/testing/language";
import { refetchScreen, renderApp, waitForQueries } from "@/testing/renderApp";

beforeEach(() => focusManager.setFocused(true));

function chooseKorean() {
  return act(async () => useLanguageStore.setState({ chosenLanguage: "ko" }));
}

test("a chosen language is saved to the account", async () => {
  const requests = mockOperation("updateLanguage");
  await renderApp(buildNewAccount());

  await chooseKorean();

  await waitFor(() => expect(requests[0].body).toEqual({ language: "ko" }));
});

test("an account with another language takes the app's at startup", async () => {
  const requests = mockOperation("updateLanguage");
  await storeChosenLanguage("ko");

  await renderApp(buildNewAccount());

  await waitFor(() => expect(requests[0].body).toEqual({ language: "ko" }));
});

test("an account with the app's language is not written", async () => {
  const requests = mockOperation("updateLanguage");
  await renderApp(buildNewAccount());

  await refetchScreen();

  expect(requests).toEqual([]);
});

test("a language chosen offline is saved after reconnecting", async () => {
  await renderApp(buildNewAccount());
  mockProxyResponse(502);
  const failedRequests = mockOperation("updateLanguage", buildProxyResponse(502));
  await chooseKorean();
  await waitFor(() => expect(failedRequests).toHaveLength(1));
  await waitForQueries();

  const requests = mockOperation("updateLanguage");
  mockOperation("getAccount", buildNewAccount());
  await refetchScreen();

  await waitFor(() => expect(requests[0].body).toEqual({ language: "ko" }));
});

describe("after another phone sets another language", () => {
  async function refetchInBackground() {
    await renderApp(buildNewAccount());
    await waitForQueries();
    focusManager.setFocused(false);
    mockOperation("getAccount", { ...buildNewAccount(), language: "ko" });
    await refetchScreen();
  }

  test("an app that stays in the foreground does not overwrite it", async () => {
    const requests = mockOperation("updateLanguage");
    await renderApp(buildNewAccount());
    await refetchScreen();
    mockOperation("getAccount", { ...buildNewAccount(), language: "ko" });

    await refetchScreen();
    await refetchScreen();

    expect(requests).toEqual([]);
  });

  test("an app in the background does not overwrite it", async () => {
    const requests = mockOperation("updateLanguage");
    await refetchInBackground();

    await refetchScreen();

    expect(requests).toEqual([]);
  });

  test("an app that returns to the foreground saves its own", async () => {
    const requests = mockOperation("updateLanguage");
    await refetchInBackground();

    await act(async () => focusManager.setFocused(true));

    await waitFor(() => expect(requests[0].body).toEqual({ language: "en" }));
  });
});

test.each(["en", "ko"])("requests in %s name it in Accept-Language", async (language) => {
  await storeChosenLanguage(language);
  await renderApp(buildNewAccount());
  const requests = mockOperation("getAccount", buildNewAccount());

  await refetchScreen();

  expect(requests[0].headers["accept-language"]).toBe(language);
});

test("a change of language refetches the visible data in that language", async () => {
  await renderApp(buildNewAccount());
  await waitForQueries();
  const requests = mockOperation("getAccount", buildNewAccount());

  await chooseKorean();

  await waitFor(() => expect(requests[0].headers["accept-language"]).toBe("ko"));
});

test("a change of language invalidates the data of closed screens", async () => {
  await renderApp(buildNewAccount());
  queryClient.setQueryData(["notification-preferences"], []);

  await chooseKorean();

  expect(queryClient.getQueryState(["notification-preferences"]).isInvalidated).toBe(true);
});

test("a change of language repeats the push registration, which names the Android channel", async () => {
  const requests = mockOperation("registerPushDevice");
  await renderApp(buildParentAccount());
  await waitFor(() => expect(requests).toHaveLength(1));

  await chooseKorean();

  await waitFor(() => expect(requests).toHaveLength(2));
});
