import type { Sharing } from "@/adapters/sharing";
import { showSnackbar } from "@/state/snackbarStore";

const objectUrls = new Set<string>();

export const browserSharing: Sharing = {
  async shareText(message) {
    await navigator.clipboard.writeText(message);
    showSnackbar("Copied to the clipboard");
  },

  async shareFile(fileName, content) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content]));
    link.download = fileName;
    link.click();
    objectUrls.add(link.href);
  },

  async deleteSharedFiles() {
    objectUrls.forEach((url) => URL.revokeObjectURL(url));
    objectUrls.clear();
  },
};
