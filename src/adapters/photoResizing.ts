import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// The server stores no larger photo.
const MAX_EDGE_LENGTH = 2048;
const JPEG_QUALITY = 0.85;

interface ImageFile {
  uri: string;
  mimeType?: string;
}

/** Saves an upright copy of the image, without metadata. */
export async function resizePhoto({ uri, mimeType }: ImageFile): Promise<Required<ImageFile>> {
  // A JPEG would turn transparent pixels black. The server puts them on white.
  const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri);
  // The size that a picker reports can be 0, or that of the image before its rotation.
  const original = await context.renderAsync();
  const longerEdge = original.width > original.height ? "width" : "height";
  context.resize({ [longerEdge]: Math.min(original[longerEdge], MAX_EDGE_LENGTH) });
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format, compress: JPEG_QUALITY });
  [original, resized, context].forEach((nativeObject) => nativeObject.release());
  return { uri: result.uri, mimeType: `image/${format}` };
}
