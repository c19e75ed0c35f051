import { Directory, File, Paths } from "expo-file-system";

/** Text files for offline thumbnails, which would exceed the 6 MB of Android's AsyncStorage. */
export interface ThumbnailDirectory {
  listFiles: () => Promise<{ name: string; modifiedAt: number }[]>;
  readFile: (name: string) => Promise<string>;
  writeFile: (name: string, text: string) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (name: string) => Promise<void>;
}

const DIRECTORY_NAME = "thumbnails";

export const thumbnailDirectory: ThumbnailDirectory = {
  async listFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, modifiedAt: file.lastModified ?? 0 }));
  },

  readFile: async (name) => getFile(name).text(),

  async writeFile(name, text) {
    const file = getFile(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  },

  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) {
      file.delete();
    }
  },
};

function getFile(name: string): File {
  return new File(Paths.cache, DIRECTORY_NAME, name);
}
