import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import { sendRequest } from "@/services/httpClient";

import { ACADEMY_TIMEZONE } from "./clock";
import { API_URL } from "./environment";

/** For `expect.poll` on a queued e-mail. Other tests' e-mails can be ahead of it. */
export const EMAIL_POLL_OPTIONS = { timeout: 60_000 };

/** Pass `options` as the last argument of a generated API function to call it as this user. */
export type Session = Awaited<ReturnType<typeof createSession>>;

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the e-mails that the fake backend sent to `email`, newest first. */
export function fetchEmails(email: string) {
  return sendRequest<{ subject: string; body: string }[]>({
    url: `${API_URL}/dev/emails`,
    params: { to: email },
  });
}

export async function fetchEmailCode(email: string) {
  const messages = await fetchEmails(email);
  const [code] = messages.flatMap(({ body }) => body.match(/\b\d{6}\b/) ?? []);
  return code;
}

export async function createSession(email = generateEmail()) {
  // A distinct client identity keeps the suite below the sign-in limit per IP address.
  await api.requestEmailCode(
    { email },
    { baseURL: API_URL, headers: { "X-Forwarded-For": email } },
  );
  const code = await fetchEmailCode(email);
  const { token } = await api.verifyEmailCode({ email, code }, { baseURL: API_URL });
  return {
    email,
    token,
    options: { baseURL: API_URL, headers: { Authorization: `Bearer ${token}` } },
  };
}

/** Returns the admin of a new, empty academy. */
export async function createAdminSession() {
  const admin = await createSession();
  await api.createAcademy(
    { name: "Oak Coding Academy", admin_name: "Helen Cho", timezone: ACADEMY_TIMEZONE },
    admin.options,
  );
  return admin;
}
