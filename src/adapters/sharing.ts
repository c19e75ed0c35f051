import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

/** The system share sheet. */
export interface Sharing {
  shareText: (message: string) => Promise<void>;
  /** The extension of `fileName` determines the file's type. */
  shareFile: (fileName: string, content: Uint8Array<ArrayBuffer>) => Promise<void>;
  deleteSharedFiles: () => Promise<void>;
}

const SHARED_DIRECTORY_NAME = "shared";
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_STEM_LENGTH = 60;

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  // The file remains after the call, because on Android the receiving app can read it later.
  async shareFile(fileName, content) {
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, sanitizeFileName(fileName));
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri);
  },

  async deleteSharedFiles() {
    const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
};

/** Shortens `fileName`, and replaces the characters that are reserved in paths or file URIs. */
function sanitizeFileName(fileName: string): string {
  const extensionIndex = fileName.lastIndexOf(".");
  const stem = [...fileName.slice(0, extensionIndex)].slice(0, MAX_STEM_LENGTH).join("");
  return (stem + fileName.slice(extensionIndex)).replace(/[/\\:*?"<>|#%[\]]/g, "_");
}
