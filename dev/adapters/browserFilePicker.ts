import { type DocumentPickerOptions, getDocumentAsync } from "expo-document-picker";

import type { FilePicker, PickedFile } from "@/adapters/filePicker";

export const browserFilePicker: FilePicker = {
  pickDocuments: ({ allowsMultiple }) => pickFiles({ multiple: allowsMultiple }),
  pickPhotos: () => pickFiles({ type: "image/*", multiple: true }),
  deleteCopies: async () => {},
};

async function pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]> {
  const { output } = await getDocumentAsync({ ...options, base64: false });
  return Array.from(output ?? [], (file) => ({
    name: file.name,
    size: file.size,
    formValue: file,
  }));
}
