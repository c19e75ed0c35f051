import type { SecureStorage } from "@/adapters/secureStorage";
import { useConnectionStore } from "@/state/connectionStore";
import { hasErrorStatus } from "@/utils/apiError";

import { deleteSession } from "./generated/api";

// Holds the tokens of sessions that ended on the phone but are not yet deleted on the server, which
// keeps sending their pushes.
const PENDING_TOKENS_ITEM = "pending-sign-outs";
const TOKEN_SEPARATOR = " ";

export async function addPendingSignOut(token: string, storage: SecureStorage): Promise<void> {
  await writeTokens([...(await readTokens(storage)), token], storage);
}

/** Deletes the pending sessions on the server. A session whose deletion fails stays pending. */
export async function sendPendingSignOuts(storage: SecureStorage): Promise<void> {
  for (const token of await readTokens(storage)) {
    if (await deleteServerSession(token)) {
      // Read again, because a token can be added during the request.
      const tokens = await readTokens(storage);
      const remainingTokens = tokens.filter((pendingToken) => pendingToken !== token);
      await writeTokens(remainingTokens, storage);
    }
  }
}

/** Sends the pending sign-outs now and after each reconnection. Returns a cleanup function. */
export function monitorPendingSignOuts(storage: SecureStorage): () => void {
  void sendPendingSignOuts(storage);
  return useConnectionStore.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) {
      void sendPendingSignOuts(storage);
    }
  });
}

/** Returns whether the session of `token` no longer exists on the server. */
async function deleteServerSession(token: string): Promise<boolean> {
  try {
    await deleteSession({ headers: { Authorization: `Bearer ${token}` } });
    return true;
  } catch (error) {
    return hasErrorStatus(error, [401]);
  }
}

async function readTokens(storage: SecureStorage): Promise<string[]> {
  const tokenList = await storage.getItem(PENDING_TOKENS_ITEM);
  return tokenList?.split(TOKEN_SEPARATOR) ?? [];
}

function writeTokens(tokens: string[], storage: SecureStorage): Promise<void> {
  if (tokens.length === 0) {
    return storage.removeItem(PENDING_TOKENS_ITEM);
  }
  return storage.setItem(PENDING_TOKENS_ITEM, tokens.join(TOKEN_SEPARATOR));
}
