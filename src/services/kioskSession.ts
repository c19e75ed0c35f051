import type { AxiosRequestConfig } from "axios";

import { useSessionStore } from "@/state/sessionStore";
import { hasErrorStatus } from "@/utils/apiError";

import { queryClient } from "./queryClient";
import { endSession, type SessionAdapters } from "./session";

const TOKEN_ITEM = "kiosk-token";

/** Replaces the staff session, which the server has already ended, with the kiosk's `token`. */
export async function startKioskSession(token: string, adapters: SessionAdapters): Promise<void> {
  await adapters.secureStorage.setItem(TOKEN_ITEM, token);
  await restoreKioskSession(adapters);
}

/** Also removes the staff session's data, which a setup that was interrupted leaves behind. */
export async function restoreKioskSession(adapters: SessionAdapters): Promise<void> {
  const kioskToken = await adapters.secureStorage.getItem(TOKEN_ITEM).catch(() => null);
  if (kioskToken !== null) {
    useSessionStore.setState({ kioskToken, isKioskRevoked: false });
    await endSession(adapters);
  }
}

export async function endKioskSession({ secureStorage }: SessionAdapters): Promise<void> {
  await secureStorage.removeItem(TOKEN_ITEM);
  useSessionStore.setState({ kioskToken: null });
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
