import { configure } from "@testing-library/react-native";
import { format } from "node:util";

import { clearEncryptedStorage } from "@/services/encryptedStorage";
import { queryClient } from "@/services/queryClient";

import { mockOperation } from "./apiServer";
import { closeApp } from "./appState";
import { setFontScale } from "./fontScale";
import { startHttpServer, stopHttpServer } from "./httpServer";
import { deleteChosenLanguage } from "./language";
import { attachSocketServer } from "./socketServer";

// With a cold transform cache, a wait can include the compilation of lazily required modules.
configure({ asyncUtilTimeout: 45_000 });

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// Responses arrive over real asynchronous I/O, so tests await their effects instead of using act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React Native's Jest preset reports a font scale of 2.
beforeEach(() => setFontScale(1));

// A date's text depends on the current year, so the clock runs in the year of the builders' dates.
const CLOCK_START = Date.parse("2026-09-15T15:00:00+09:00");
Date.now = () => CLOCK_START + Math.round(process.uptime() * 1000);

// React calls this for every component, and the preset's mock function would record each call.
performance.now = () => process.uptime() * 1000;

let consoleMessages: string[] = [];

beforeEach(async () => {
  attachSocketServer(await startHttpServer());
  mockOperation("getHealth");
  mockOperation("registerPushDevice");
});

beforeEach(() => {
  consoleMessages = [];
  for (const method of ["warn", "error"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(async () => {
  // Empties the throttled write of the query cache, which the next test could otherwise restore.
  queryClient.clear();
  await closeApp();
  await clearEncryptedStorage();
  await deleteChosenLanguage();
  stopHttpServer();
  expect(consoleMessages).toEqual([]);
});
