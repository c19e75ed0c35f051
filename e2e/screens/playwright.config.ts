import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";
import type { PhoneOptions } from "../support/fixtures";

const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig<PhoneOptions>({
  ...baseConfig,
  testMatch: "*.screens.ts",
  testIgnore: "korean/*",
  tsconfig: "../tsconfig.json",
  globalSetup: "./seededSessions.ts",
  // One test takes up to a dozen captures.
  timeout: 240_000,
  projects: [
    { name: "light" },
    { name: "dark", use: { colorScheme: "dark" } },
    { name: "narrow", use: { viewport: NARROW_VIEWPORT } },
    { name: "large-text", use: { fontScale: 2 } },
    {
      name: "korean",
      testDir: "korean",
      testIgnore: [],
      use: { locale: "ko-KR", viewport: NARROW_VIEWPORT },
    },
  ],
});
