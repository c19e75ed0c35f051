import { t } from "@lingui/core/macro";
import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/AdaptersContext";
import { performWrite, useActionMutation } from "@/hooks/mutations";
import { createUploadOptions, downloadFile } from "@/services/fileTransfer";
import * as api from "@/services/generated/api";
import type {
  RosterImportInput,
  RosterImportResult,
  RosterInput,
  RosterPreview,
} from "@/services/generated/api.schemas";
import { hasErrorStatus } from "@/utils/apiError";

/** The server stores nothing for a preview, so the import sends `input` again. */
export interface RosterDraft {
  input: RosterInput;
  preview: RosterPreview;
}

export function usePreviewRoster(onSuccess: (draft: RosterDraft) => void) {
  return useMutation({
    mutationFn: (input: RosterInput) => api.previewRoster(input, createUploadOptions()),
    onSuccess: (preview, input) => onSuccess({ input, preview }),
  });
}

export function useImportRoster(
  onSuccess: (result: RosterImportResult) => void,
  onConflict: () => void,
) {
  return useMutation({
    mutationFn: (input: RosterImportInput) =>
      performWrite(api.importRoster(input, createUploadOptions())),
    onSuccess,
    onError: (error) => {
      if (hasErrorStatus(error, [409])) {
        onConflict();
      }
    },
  });
}

export function useShareRosterTemplate() {
  const { sharing } = useAdapters();
  return useActionMutation(async () => {
    await sharing.shareFile(t`Codetrail roster.xlsx`, await downloadFile(api.getRosterTemplate));
  });
}
