import { defineConfig } from "@playwright/test";

import baseConfig from "../playwright.config";

export default defineConfig({
  ...baseConfig,
  testMatch: "*.screens.ts",
  tsconfig: "../tsconfig.json",
  globalSetup: "./seededSessions.ts",
  // One test takes up to a dozen captures.
  timeout: 240_000,
  projects: [
    { name: "light" },
    { name: "dark", use: { colorScheme: "dark" } },
    { name: "narrow", use: { viewport: { width: 320, height: 640 } } },
  ],
});
