import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

const envFilePath = path.join(ROOT_DIRECTORY, ".env");
if (existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** Returns DATABASE_URL with `_e2e` appended to the database's name. */
export function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? "postgres:///codetrail");
  url.pathname += "_e2e";
  return url.href;
}

// The headless shell has no browser UI, and needs half of the CPU time.
const CHROMIUM_COMMANDS = ["chromium-headless-shell", "chromium"];

/** Returns CHROMIUM_PATH or a Chromium on PATH; undefined selects Playwright's own build. */
export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
