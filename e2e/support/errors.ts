import type { BrowserContext, Page } from "@playwright/test";
import { isAxiosError } from "axios";

import { httpClient } from "@/services/httpClient";

// Chromium logs failed requests itself, and Paper requests an animation driver that only phones have.
const BROWSER_MESSAGES = /Failed to load resource|WebSocket connection to|`useNativeDriver`/;

// react-native-web defers onLayout, so FlashList can receive it for a row that has been removed.
const STALE_LAYOUT_MESSAGE = "index out of bounds, not enough layouts";

/** Appends the uncaught exceptions and logged warnings of `page` to `errorMessages`. */
export function recordPageErrors(page: Page, errorMessages: string[]) {
  page.on("pageerror", (error) => {
    if (error.message !== STALE_LAYOUT_MESSAGE) {
      errorMessages.push(error.stack ?? error.message);
    }
  });
  page.on("console", (message) => {
    if (["warning", "error"].includes(message.type()) && !BROWSER_MESSAGES.test(message.text())) {
      errorMessages.push(message.text());
    }
  });
}

/** Appends the server's 5xx responses to the pages of `context` to `errorMessages`. */
export function recordAppServerErrors(context: BrowserContext, errorMessages: string[]) {
  context.on("response", (response) => {
    // A response that a test mocks with `route.fulfill` has no Server header.
    if (response.status() >= 500 && "server" in response.headers()) {
      errorMessages.push(`${response.status()} ${response.request().method()} ${response.url()}`);
    }
  });
}

/**
 * Appends the 5xx responses to the test's own API calls to `errorMessages`, also if the test
 * catches the error. Returns a function that stops the recording.
 */
export function recordTestServerErrors(errorMessages: string[]) {
  const interceptorId = httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.status >= 500) {
      errorMessages.push(`${error.status} ${error.config.method} ${error.config.url}`);
    }
    throw error;
  });
  return () => httpClient.interceptors.response.eject(interceptorId);
}
