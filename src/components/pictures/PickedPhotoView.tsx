import { Image, type ImageStyle } from "expo-image";
import type { StyleProp } from "react-native";

import type { PickedPhoto } from "@/adapters/photoPicker";

interface PickedPhotoViewProps {
  photo: PickedPhoto;
  label: string;
  style: StyleProp<ImageStyle>;
}

/** Previews the temporary file of `photo`. No cache keeps a copy after the file is deleted. */
export function PickedPhotoView({ photo, label, style }: PickedPhotoViewProps) {
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={{ uri: photo.uri }}
      cachePolicy="none"
      style={style}
    />
  );
}
