import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type PersistedClient,
  type PersistedQueryClientSaveOptions,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";

import { APP_VERSION } from "@/utils/appVersion";

import { encryptedStorage } from "./encryptedStorage";
import { queryClient } from "./queryClient";
import { isExpired, MAX_STORAGE_AGE_MS } from "./storageExpiry";

// Android cannot read an AsyncStorage row over 2 MB, and base64 adds a third to the size.
const MAX_BYTE_COUNT = 1_400_000;

function createPersistOptions(): PersistedQueryClientSaveOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: encryptedStorage,
      key: "queries",
      serialize: serializeQueries,
    }),
    // Another version of the app can expect other response shapes.
    buster: APP_VERSION,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}

export async function restoreQueries(): Promise<void> {
  try {
    await persistQueryClientRestore({ ...createPersistOptions(), maxAge: MAX_STORAGE_AGE_MS });
  } catch {
    // The persister has deleted the unreadable cache, and the server still has the data.
  }
  resetExpiredQueries();
}

/** Persists the query cache after every change. Returns a function that unsubscribes. */
export function subscribeToQueryChanges(): () => void {
  return persistQueryClientSubscribe(createPersistOptions());
}

/** Persists the query cache now. A persister throttles every write but its first. */
export function saveQueries(): Promise<void> {
  return persistQueryClientSave(createPersistOptions());
}

export function resetExpiredQueries(): void {
  void queryClient.resetQueries({
    predicate: ({ state }) => state.data !== undefined && isExpired(state.dataUpdatedAt),
  });
}

/** Serializes the most recently updated queries that fit in MAX_BYTE_COUNT, without errors. */
function serializeQueries(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let totalByteCount = 0;
  for (const query of newestFirst) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalByteCount + byteCount <= MAX_BYTE_COUNT) {
      totalByteCount += byteCount;
      queries.push({ ...query, state: { ...query.state, status: "success", error: null } });
    }
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
