import { t } from "@lingui/core/macro";
import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useOpenLink } from "@/hooks/links";
import { performWrite, showErrorSnackbar, useActionMutation } from "@/hooks/mutations";
import { useScreenQuery } from "@/hooks/screenQuery";
import { updateCachedAccount } from "@/services/account";
import { downloadFile } from "@/services/fileTransfer";
import * as api from "@/services/generated/api";
import type {
  AdminDeletionRequest,
  Child,
  DeletionRequest,
  DeletionRequestInput,
} from "@/services/generated/api.schemas";
import { endSession } from "@/services/session";
import { showSnackbar } from "@/state/snackbarStore";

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
    () => showSnackbar(t`Request cancelled`),
  );
}

export function completeDeletionRequest(
  request: AdminDeletionRequest,
  confirmation: string,
): Promise<void> {
  async function deleteData() {
    await api.completeDeletionRequest(request.id, { confirmation });
    if (request.student_id !== null) {
      await updateCachedAccount((account) => ({
        deleted_student_count: account.deleted_student_count + 1,
      }));
    }
  }
  return performWrite(deleteData());
}

export function rejectDeletionRequest(requestId: string, reason: string): Promise<void> {
  return performWrite(api.rejectDeletionRequest(requestId, { reason }));
}

export function useDeleteAccount(): (confirmation: string) => Promise<void> {
  const adapters = useAdapters();
  return async (confirmation) => {
    await api.deleteAccount({ confirmation });
    await endSession(adapters);
    showSnackbar(t`Your account has been deleted.`);
  };
}

export function useDeleteAcademy(): (confirmation: string) => Promise<void> {
  const adapters = useAdapters();
  return async (confirmation) => {
    await api.deleteAcademy({ confirmation });
    await endSession(adapters);
    showSnackbar(t`The academy has been deleted.`);
  };
}

/** Downloads the workbook of `child` and opens the share sheet with it. */
export function useShareChildData(child: Child) {
  const { sharing } = useAdapters();
  return useMutation({
    async mutationFn() {
      const content = await downloadFile((options) => api.exportChildData(child.id, options));
      await sharing.shareFile(t`Codetrail - ${{ name: child.name }}.xlsx`, content);
    },
    onError: showErrorSnackbar,
  });
}

/** Opens the child's archive in the in-app browser, because it can exceed the app's memory. */
export function useDownloadChildArchive(childId: string) {
  const openLink = useOpenLink();
  return useMutation({
    mutationFn: () => api.getChildArchiveLink(childId),
    onSuccess: ({ url }) => openLink(url),
    onError: showErrorSnackbar,
  });
}
