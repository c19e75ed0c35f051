import { File } from "expo-file-system";
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { createFormValue } from "./filePicker";
import { resizePhoto } from "./photoResizing";

/** A resized JPEG or PNG without metadata, in a temporary file. */
export interface PickedPhoto {
  uri: string;
  /** The value for a file field of the generated client. It cannot be read on a phone. */
  formValue: Blob;
}

/** The system's camera and photo library. Each resolves to an empty list if the user cancels. */
export interface PhotoPicker {
  takePhoto: () => Promise<PickedPhoto[] | "denied">;
  pickPhotos: (maxCount: number) => Promise<PickedPhoto[]>;
  deletePhotos: (photos: PickedPhoto[]) => void;
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? resizeAssets(await launchCameraAsync({ mediaTypes: "images" })) : "denied";
  },

  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return resizeAssets(result);
  },

  deletePhotos: deleteFiles,
};

async function resizeAssets(result: ImagePickerResult): Promise<PickedPhoto[]> {
  const assets = result.assets ?? [];
  try {
    const photos = [];
    // One at a time, because a decoded photo can take 200 MB.
    for (const asset of assets) {
      const { uri, mimeType } = await resizePhoto(asset);
      photos.push({ uri, formValue: createFormValue(uri, mimeType) });
    }
    return photos;
  } finally {
    // The picker's copies still have their metadata, such as the location.
    deleteFiles(assets);
  }
}

function deleteFiles(items: { uri: string }[]): void {
  for (const { uri } of items) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  }
}
