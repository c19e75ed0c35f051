import { updateQuotes } from "@/state/messageDraftStore";

import { queryClient } from "./queryClient";

/** Removes a deleted record from hidden screens and from quotes. The visible screen is refetched. */
export function discardDeletedRecord(recordId: string): void {
  updateQuotes(recordId, null);
  void queryClient.resetQueries({
    type: "inactive",
    predicate: ({ state }) => JSON.stringify(state.data ?? null).includes(recordId),
  });
}
