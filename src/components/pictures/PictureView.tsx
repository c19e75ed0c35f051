import { t } from "@lingui/core/macro";
import { Image } from "expo-image";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { usePictureSource } from "@/queries/pictures";
import type { Picture } from "@/services/generated/api.schemas";
import type { PictureVariant } from "@/services/pictures";
import { useColors } from "@/theme";

interface PictureViewProps {
  picture: Picture;
  /** Describes the picture to a screen reader. */
  label: string;
  variant?: PictureVariant;
  contentFit?: "cover" | "contain";
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

/** Loads `picture` while it is mounted, so a virtualized list loads only its visible ones. */
export function PictureView({
  picture,
  label,
  variant = "thumbnail",
  contentFit = "cover",
  style,
}: PictureViewProps) {
  const colors = useColors();
  const { uri, hasFailed } = usePictureSource(picture, variant);
  return (
    <View
      accessible
      role="img"
      aria-label={hasFailed ? t`${label}. This picture couldn’t be loaded.` : label}
      aria-busy={uri === undefined && !hasFailed}
      style={[styles.frame, { backgroundColor: colors.skeleton }, style]}
    >
      {uri === undefined ? (
        <Icon
          name={hasFailed ? "image-off-outline" : "image-outline"}
          color={hasFailed ? "textSecondary" : "controlBorder"}
          size={28}
        />
      ) : (
        <Image
          source={{ uri }}
          aria-hidden
          // The disk cache is not encrypted.
          cachePolicy="memory"
          contentFit={contentFit}
          recyclingKey={picture.id}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
