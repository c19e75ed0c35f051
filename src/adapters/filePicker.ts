import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";

import { resizePhoto } from "./photoResizing";

export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  /** The value for a file field of the generated client. It cannot be read on a phone. */
  formValue: Blob;
}

/** The system's pickers. Each resolves to an empty list if the user cancels. */
export interface FilePicker {
  pickDocuments: (options: { allowsMultiple: boolean }) => Promise<PickedFile[]>;
  /** Returns resized JPEG or PNG copies without metadata, such as the location. */
  pickPhotos: () => Promise<PickedFile[]>;
  /** Deletes the unencrypted copies that the pickers make of each picked file. */
  deleteCopies: () => Promise<void>;
}

// Android refuses to send a file part without a content type.
const DEFAULT_MIME_TYPE = "application/octet-stream";
// React Native percent-encodes a part's file name, which can then exceed the server's limit for a
// part's headers. A request that needs the real name sends it as a field.
const PART_FILE_NAME = "upload";
// The cache directories of expo-document-picker, expo-image-picker and expo-image-manipulator.
const COPY_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker", "ImageManipulator"];

export const filePicker: FilePicker = {
  async pickDocuments({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple });
    return (assets ?? []).map((asset) => createPickedFile(asset.uri, asset.name, asset.mimeType));
  },

  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
    });
    const files = [];
    // One at a time, because a decoded photo can take 200 MB.
    for (const asset of assets ?? []) {
      const { uri, mimeType } = await resizePhoto(asset);
      const stem = Paths.parse(asset.fileName ?? asset.uri).name;
      files.push(createPickedFile(uri, stem + new File(uri).extension, mimeType));
    }
    return files;
  },

  async deleteCopies() {
    for (const name of COPY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};

export function createFormValue(uri: string, mimeType: string): Blob {
  // React Native's FormData ignores a blob's bytes and streams the file at its own `uri` property.
  return Object.assign(new Blob([], { type: mimeType }), { uri, name: PART_FILE_NAME });
}

function createPickedFile(uri: string, name: string, mimeType: string | undefined): PickedFile {
  const formValue = createFormValue(uri, mimeType ?? DEFAULT_MIME_TYPE);
  return { name, size: new File(uri).size, formValue };
}
