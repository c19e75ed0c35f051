import { t } from "@lingui/core/macro";

import { showSnackbar } from "@/state/snackbarStore";

export function showShareError(): void {
  showSnackbar(t`We couldn’t share that. Please try again.`);
}
