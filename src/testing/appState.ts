import { cleanupAsync } from "@testing-library/react-native";
import { setMaxListeners } from "node:events";

import { useGradingStore } from "@/drafts/store";
import { httpClient } from "@/services/httpClient";
import { pictureClient } from "@/services/pictures";
import { queryClient } from "@/services/queryClient";
import { useConfirmationStore } from "@/state/confirmationStore";
import { useConnectionStore } from "@/state/connectionStore";
import { useMessageDraftStore } from "@/state/messageDraftStore";
import { useLanguageStore } from "@/state/languageStore";
import { useSessionStore } from "@/state/sessionStore";
import { useSnackbarStore } from "@/state/snackbarStore";

const STORES = [
  useConfirmationStore,
  useConnectionStore,
  useGradingStore,
  useMessageDraftStore,
  useLanguageStore,
  useSessionStore,
  useSnackbarStore,
];

let requestController = new AbortController();

/** Discards what the end of the process would: everything but the phone's storage. */
export async function closeApp(): Promise<void> {
  abortRequests();
  await cleanupAsync();
  queryClient.clear();
  pictureClient.clear();
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
}

function abortRequests(): void {
  requestController.abort();
  requestController = new AbortController();
  // Each pending request adds a listener, and Node warns above 10.
  setMaxListeners(Infinity, requestController.signal);
  httpClient.defaults.signal = requestController.signal;
}
