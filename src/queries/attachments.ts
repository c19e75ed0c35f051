import { useMutation } from "@tanstack/react-query";

import type { PickedFile } from "@/adapters/filePicker";
import { useOpenLink } from "@/hooks/links";
import { showErrorSnackbar } from "@/hooks/mutations";
import { type Uploader, useUploader } from "@/hooks/uploader";
import * as api from "@/services/generated/api";

export function useAttachmentUploader(): Uploader<PickedFile> {
  return useUploader({
    uploadFile: (id, file, options) =>
      api.uploadAttachment({ id, name: file.name, file: file.formValue }, options),
    deleteUpload: api.deleteUnattachedUpload,
  });
}

export function useOpenAttachment() {
  const openLink = useOpenLink();
  return useMutation({
    mutationFn: (attachmentId: string) => api.getAttachmentLink(attachmentId),
    onSuccess: ({ url }) => openLink(url),
    onError: showErrorSnackbar,
  });
}
