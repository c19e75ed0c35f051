import { useAdapters } from "@/adapters/AdaptersContext";
import * as api from "@/services/generated/api";
import type { DeletionRequest, DeletionRequestInput } from "@/services/generated/api.schemas";
import { endSession } from "@/services/session";
import { showSnackbar } from "@/state/snackbarStore";

import { performWrite, useActionMutation } from "./mutations";
import { useScreenQuery } from "./queries";

export function useOwnDeletionRequestsQuery() {
  return useScreenQuery({
    queryKey: ["own-deletion-requests"],
    queryFn: () => api.listOwnDeletionRequests(),
  });
}

export function useDeletionRequestsQuery() {
  return useScreenQuery({
    queryKey: ["deletion-requests"],
    queryFn: () => api.listDeletionRequests(),
  });
}

export function createDeletionRequest(input: DeletionRequestInput): Promise<DeletionRequest> {
  return performWrite(api.createDeletionRequest(input));
}

export function useCancelDeletionRequest(requestId: string) {
  return useActionMutation(
    () => api.cancelDeletionRequest(requestId),
    () => showSnackbar("Request cancelled"),
  );
}

export function completeDeletionRequest(requestId: string, confirmation: string): Promise<void> {
  return performWrite(api.completeDeletionRequest(requestId, { confirmation }));
}

export function rejectDeletionRequest(requestId: string, reason: string): Promise<void> {
  return performWrite(api.rejectDeletionRequest(requestId, { reason }));
}

export function useDeleteAccount(): (confirmation: string) => Promise<void> {
  const adapters = useAdapters();
  return async (confirmation) => {
    await api.deleteAccount({ confirmation });
    await endSession(adapters);
    showSnackbar("Your account has been deleted.");
  };
}

export function useDeleteAcademy(): (confirmation: string) => Promise<void> {
  const adapters = useAdapters();
  return async (confirmation) => {
    await api.deleteAcademy({ confirmation });
    await endSession(adapters);
    showSnackbar("The academy has been deleted.");
  };
}
