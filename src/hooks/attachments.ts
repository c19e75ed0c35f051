import { useMutation } from "@tanstack/react-query";

import * as api from "@/services/generated/api";
import { showSnackbar } from "@/state/snackbarStore";
import { getErrorMessage } from "@/utils/apiError";

import { useOpenLink } from "./links";

export function useOpenAttachment() {
  const openLink = useOpenLink();
  return useMutation({
    mutationFn: (attachmentId: string) => api.getAttachmentLink(attachmentId),
    onSuccess: ({ url }) => openLink(url),
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
}
