import * as api from "@/services/generated/api";
import type { PaperConsentBatch, PaperConsentInput } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

import { performWrite, useActionMutation } from "./mutations";

export function addPaperConsents(batch: PaperConsentBatch): Promise<void> {
  return performWrite(api.addPaperConsents(batch));
}

export function addPaperConsent(studentId: string, input: PaperConsentInput): Promise<void> {
  return performWrite(api.addPaperConsent(studentId, input));
}

export function useRemovePaperConsent(studentId: string) {
  return useActionMutation(
    () => api.removePaperConsent(studentId),
    () => showSnackbar("Paper consent ended"),
  );
}
