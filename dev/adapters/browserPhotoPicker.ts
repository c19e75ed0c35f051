import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

import type { PhotoPicker, PickedPhoto } from "@/adapters/photoPicker";
import { resizePhoto } from "@/adapters/photoResizing";

/** A file chooser replaces both the camera and the photo library. */
export const browserPhotoPicker: PhotoPicker = {
  takePhoto: () => pickPhotos(1),
  pickPhotos,
  deletePhotos: (photos) => photos.forEach((photo) => URL.revokeObjectURL(photo.uri)),
};

async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
  const options = { type: "image/*", multiple: maxCount > 1, base64: false };
  const { assets } = await getDocumentAsync(options);
  return Promise.all((assets ?? []).slice(0, maxCount).map(createPhoto));
}

async function createPhoto(asset: DocumentPickerAsset): Promise<PickedPhoto> {
  const { uri } = await resizePhoto(asset);
  const response = await fetch(uri);
  return { uri, formValue: await response.blob() };
}
