import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import { getConsentedChildIds } from "@/services/account";
import { downloadFile } from "@/services/fileTransfer";
import * as api from "@/services/generated/api";
import type { Child } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { getErrorMessage } from "@/utils/apiError";

import { useAccount } from "./account";

/** Downloads the workbook of `child` and opens the share sheet with it. */
export function useShareChildData(child: Child) {
  const { sharing } = useAdapters();
  return useMutation({
    async mutationFn() {
      const content = await downloadFile((options) => api.exportChildData(child.id, options));
      await sharing.shareFile(`Codetrail - ${child.name}.xlsx`, content);
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
}

/** Deletes the app's unencrypted copy of a download on mount, and when access to a child changes. */
export function useSharedFileCleanup(): void {
  const { sharing } = useAdapters();
  const childIdList = getConsentedChildIds(useAccount()).join(",");
  useEffect(() => {
    void sharing.deleteSharedFiles();
  }, [sharing, childIdList]);
}
