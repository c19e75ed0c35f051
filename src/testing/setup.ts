import { configure } from "@testing-library/react-native";
import { format } from "node:util";

import { clearEncryptedStorage } from "@/services/encryptedStorage";

import { apiServer, mockOperation } from "./apiServer";
import { closeApp } from "./appState";
import { startSocketServer, stopSocketServer } from "./socketServer";

configure({ asyncUtilTimeout: 15_000 });

// Responses arrive over real asynchronous I/O, so tests await their effects instead of using act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

let consoleMessages: string[] = [];

beforeAll(async () => {
  await startSocketServer();
  apiServer.listen();
});

beforeEach(() => {
  consoleMessages = [];
  for (const method of ["warn", "error"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
  mockOperation("getHealth");
  mockOperation("registerPushDevice");
});

afterEach(async () => {
  await closeApp();
  await clearEncryptedStorage();
  apiServer.resetHandlers();
  expect(consoleMessages).toEqual([]);
});

afterAll(async () => {
  apiServer.close();
  await stopSocketServer();
});
