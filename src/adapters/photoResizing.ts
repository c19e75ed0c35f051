import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

// The server stores no larger photo.
const MAX_EDGE_LENGTH = 2048;
const JPEG_QUALITY = 0.85;

/** Saves an upright JPEG copy of the image at `uri`, without metadata, and returns its URI. */
export async function resizePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The size that a picker reports can be 0, or that of the image before its rotation.
  const original = await context.renderAsync();
  const longerEdge = original.width > original.height ? "width" : "height";
  context.resize({ [longerEdge]: Math.min(original[longerEdge], MAX_EDGE_LENGTH) });
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [original, resized, context].forEach((nativeObject) => nativeObject.release());
  return result.uri;
}
