import type { Sharing } from "@/adapters/sharing";
import { showSnackbar } from "@/state/snackbarStore";

export const browserSharing: Sharing = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showSnackbar("Copied to the clipboard");
  },
};
