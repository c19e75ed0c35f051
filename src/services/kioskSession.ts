import type { AxiosRequestConfig } from "axios";

import { isLanguage } from "@/i18n/languages";
import { useLanguageStore } from "@/state/languageStore";
import { useSessionStore } from "@/state/sessionStore";
import { hasErrorStatus } from "@/utils/apiError";

import { queryClient } from "./queryClient";
import { endSession, type SessionAdapters } from "./session";

const TOKEN_ITEM = "kiosk-token";
const LANGUAGE_ITEM = "kiosk-language";

/** Replaces the staff session, which the server has already ended, with the kiosk's `token`. */
export async function startKioskSession(token: string, adapters: SessionAdapters): Promise<void> {
  await adapters.secureStorage.setItem(TOKEN_ITEM, token);
  await restoreKioskSession(adapters);
}

/** Also removes the staff session's data, which a setup that was interrupted leaves behind. */
export async function restoreKioskSession(adapters: SessionAdapters): Promise<void> {
  const kioskToken = await adapters.secureStorage.getItem(TOKEN_ITEM).catch(() => null);
  if (kioskToken !== null) {
    const code = await adapters.secureStorage.getItem(LANGUAGE_ITEM).catch(() => null);
    useLanguageStore.setState({ kioskLanguage: isLanguage(code) ? code : null });
    useSessionStore.setState({ kioskToken, isKioskRevoked: false });
    await endSession(adapters);
  }
}

/** Activates the academy's language, and stores it for a restart without a connection. */
export async function setKioskLanguage(
  code: string,
  { secureStorage }: SessionAdapters,
): Promise<void> {
  // A newer server can have a language for which this app has no catalog.
  if (isLanguage(code) && code !== useLanguageStore.getState().kioskLanguage) {
    await secureStorage.setItem(LANGUAGE_ITEM, code);
    useLanguageStore.setState({ kioskLanguage: code });
  }
}

export async function endKioskSession({ secureStorage }: SessionAdapters): Promise<void> {
  await Promise.all([
    secureStorage.removeItem(TOKEN_ITEM),
    secureStorage.removeItem(LANGUAGE_ITEM),
  ]);
  useSessionStore.setState({ kioskToken: null });
  useLanguageStore.setState({ kioskLanguage: null });
  queryClient.clear();
}

/** Calls `sendRequest` with the kiosk's token, and records a revocation. */
export async function sendKioskRequest<Result>(
  sendRequest: (options: AxiosRequestConfig) => Promise<Result>,
): Promise<Result> {
  const { kioskToken } = useSessionStore.getState();
  try {
    return await sendRequest({ headers: { Authorization: `Bearer ${kioskToken}` } });
  } catch (error) {
    if (hasErrorStatus(error, [401])) {
      useSessionStore.setState({ isKioskRevoked: true });
    }
    throw error;
  }
}
