import { notifyManager } from "@tanstack/react-query";
import { act, fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import type { Adapters } from "@/adapters/AdaptersContext";
import { App } from "@/App";
import { navigationRef } from "@/navigation/stack";
import type { Account } from "@/services/generated/api.schemas";
import { invalidateAllQueries, queryClient } from "@/services/queryClient";
import { startSession } from "@/services/session";

import { mockOperation } from "./apiServer";
import { closeApp } from "./appState";
import { createFakeAdapters } from "./fakeAdapters";
import { getServerUrl } from "./httpServer";

/** Starts the app with a stored session of `account`, or signed out if `account` is null. */
export async function renderApp(account: Account | null, adapters = createFakeAdapters()) {
  if (account !== null) {
    mockOperation("getAccount", account);
    await startSession("session-token", adapters);
  }
  await restartApp(adapters);
  return adapters;
}

export async function restartApp(adapters: Adapters) {
  await closeApp();
  await renderAsync(<App apiUrl={getServerUrl()} adapters={adapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export async function openScreen(...args: Parameters<typeof navigationRef.navigate>) {
  await act(async () => navigationRef.navigate(...args));
}

export function waitForQueries() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

/** Refetches the queries of the visible screen and renders their results. */
export async function refetchScreen() {
  await act(async () => {
    await invalidateAllQueries();
    await new Promise((resolve) => notifyManager.schedule(resolve));
  });
}

/** Presses the last enabled match, which is the one in an open dialog or sheet. */
export async function pressControl(name: string | RegExp, role = "button") {
  const control = await waitFor(() => {
    const lastControl = screen.getAllByRole(role, { name, disabled: false }).at(-1);
    expect(isTouchIgnored(lastControl)).toBe(false);
    return lastControl;
  });
  await act(async () => void fireEvent.press(control));
}

function isTouchIgnored(element): boolean {
  if (element === null) {
    return false;
  }
  const style = StyleSheet.flatten(element.props.style);
  return style?.pointerEvents === "none" || isTouchIgnored(element.parent);
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
