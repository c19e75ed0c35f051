import { defineConfig } from "@playwright/test";
import { tmpdir } from "node:os";

import { ACADEMY_TIMEZONE } from "./support/clock";
import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  findChromium,
  getDatabaseUrl,
  ROOT_DIRECTORY,
} from "./support/environment";

const serverOptions = {
  cwd: `${ROOT_DIRECTORY}/server`,
  env: { DJANGO_SETTINGS_MODULE: "dev.settings", DATABASE_URL: getDatabaseUrl() },
};

export default defineConfig({
  testMatch: "*.spec.ts",
  outputDir: `${ROOT_DIRECTORY}/e2e/test-results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Tests often wait for the server's jobs, so two cores need four workers.
  workers: 4,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    timezoneId: ACADEMY_TIMEZONE,
    permissions: ["clipboard-read", "clipboard-write"],
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // Font hinting rounds each letter's width, which a phone does not.
      args: ["--disable-gpu", "--disable-quic", "--font-render-hinting=none"],
    },
  },
  // Playwright starts these in order and waits for each one's URL.
  webServer: [
    {
      ...serverOptions,
      command: [
        "poetry run python manage.py prepare_database --reset",
        `poetry run python manage.py seed --timezone ${ACADEMY_TIMEZONE}`,
        `poetry run uvicorn config.asgi:application --port ${API_PORT} --log-level warning --timeout-keep-alive 300`,
      ].join(" && "),
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      ...serverOptions,
      command: `poetry run celery --app config --quiet worker --beat --concurrency 2 --schedule ${tmpdir()}/codetrail-beat-${process.pid}`,
    },
    {
      cwd: `${ROOT_DIRECTORY}/dev`,
      command: `npx expo serve --port ${APP_PORT}`,
      env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      url: APP_URL,
    },
  ],
});
