import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";

import type { PickedFile } from "@/adapters/filePicker";
import { useOpenLink } from "@/hooks/links";
import { createUploadOptions } from "@/services/fileTransfer";
import * as api from "@/services/generated/api";
import type { Attachment } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { getErrorMessage } from "@/utils/apiError";

/** An upload that is running, or that has failed with `error`. */
export interface PendingUpload {
  id: string;
  file: PickedFile;
  percent: number;
  error?: unknown;
}

export type Uploader = ReturnType<typeof useUploader>;

/** Uploads files in the background of a form, and aborts them when the form closes. */
export function useUploader() {
  const [pendingUploads, setPendingUploads] = useState<PendingUpload[]>([]);
  const [abortControllers] = useState(() => new Map<string, AbortController>());
  useEffect(() => {
    return () => abortControllers.forEach((controller) => controller.abort());
  }, [abortControllers]);

  function updateUpload(id: string, changes: Partial<PendingUpload>) {
    setPendingUploads((uploads) =>
      uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: string) {
    setPendingUploads((uploads) => uploads.filter((upload) => upload.id !== id));
  }

  function sendFile(id: string, file: PickedFile) {
    const controller = new AbortController();
    abortControllers.set(id, controller);
    const body = { id, name: file.name, file: file.formValue };
    const options = createUploadOptions((percent) => updateUpload(id, { percent }));
    api.uploadAttachment(body, { ...options, signal: controller.signal }).then(
      () => removeUpload(id),
      (error: unknown) => updateUpload(id, { error }),
    );
  }

  function startUpload(file: PickedFile): Attachment {
    const id = randomUUID();
    setPendingUploads((uploads) => [...uploads, { id, file, percent: 0 }]);
    sendFile(id, file);
    return { id, name: file.name, size: file.size };
  }

  function retryUpload({ id, file }: PendingUpload) {
    updateUpload(id, { percent: 0, error: undefined });
    sendFile(id, file);
  }

  function cancelUpload(id: string) {
    const controller = abortControllers.get(id);
    if (controller) {
      controller.abort();
      removeUpload(id);
      // Frees the quota. If this request fails, the server deletes the file after 24 hours.
      api.deleteUnattachedUpload(id).catch(() => undefined);
    }
  }

  return { pendingUploads, startUpload, retryUpload, cancelUpload };
}

export function useOpenAttachment() {
  const openLink = useOpenLink();
  return useMutation({
    mutationFn: (attachmentId: string) => api.getAttachmentLink(attachmentId),
    onSuccess: ({ url }) => openLink(url),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
}
