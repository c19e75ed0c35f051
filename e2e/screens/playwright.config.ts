import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";
import { NARROW_VIEWPORT } from "./variants";

export default defineConfig({
  ...baseConfig,
  testMatch: "*.screens.ts",
  tsconfig: "../tsconfig.json",
  globalSetup: "./seededSessions.ts",
  // One test takes up to a dozen captures, each in every variant.
  timeout: 360_000,
  projects: [
    { name: "english", testIgnore: "korean/*" },
    { name: "korean", testDir: "korean", use: { locale: "ko-KR", viewport: NARROW_VIEWPORT } },
  ],
});
