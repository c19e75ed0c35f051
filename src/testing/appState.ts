import { cleanupAsync } from "@testing-library/react-native";

import { queryClient } from "@/services/queryClient";
import { useConfirmationStore } from "@/state/confirmationStore";
import { useConnectionStore } from "@/state/connectionStore";
import { useGradingStore } from "@/state/gradingStore";
import { useSessionStore } from "@/state/sessionStore";
import { useSnackbarStore } from "@/state/snackbarStore";

const STORES = [
  useConfirmationStore,
  useConnectionStore,
  useGradingStore,
  useSessionStore,
  useSnackbarStore,
];

/** Discards what the end of the process would: everything but the phone's storage. */
export async function closeApp(): Promise<void> {
  await cleanupAsync();
  queryClient.clear();
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
}
