import { TEST_LOGINS } from "../../dev/logins";
import { createSession, type Session } from "../support/accounts";

/** Signs in once before the workers start, because a new code replaces an address's previous one. */
export default async function createSeededSessions() {
  const sessions = {};
  for (const [loginName, { email }] of Object.entries(TEST_LOGINS)) {
    sessions[loginName] = await createSession(email);
  }
  process.env.SEEDED_SESSIONS = JSON.stringify(sessions);
}

/** Every capture shares the seeded academy, so a capture that writes creates its own. */
export function getSeededSession(loginName: keyof typeof TEST_LOGINS): Session {
  return JSON.parse(process.env.SEEDED_SESSIONS)[loginName];
}
