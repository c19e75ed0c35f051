import { t } from "@lingui/core/macro";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { PickedPhoto } from "@/adapters/photoPicker";
import { ProgressBar } from "@/components/dashboard/ProgressBar";
import { PickedPhotoView } from "@/components/pictures/PickedPhotoView";
import { PictureView } from "@/components/pictures/PictureView";
import { IconButton } from "@/components/ui/IconButton";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import type { PendingUpload } from "@/hooks/uploader";
import { radii, spacing } from "@/theme";

import type { FormPhoto } from "./projectSchema";

interface PhotoTileProps {
  photo: FormPhoto;
  /** Starts at 1. The first photo is the project's cover. */
  photoNumber: number;
  /** Undefined once the server has the photo. */
  upload: PendingUpload<PickedPhoto> | undefined;
  style: StyleProp<ViewStyle>;
  onMakeCover: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photo,
  photoNumber,
  upload,
  style,
  onMakeCover,
  onRemove,
}: PhotoTileProps) {
  const imageProps = { label: t`Photo ${photoNumber}`, style: StyleSheet.absoluteFill };
  return (
    <View style={[styles.tile, style]}>
      {"uri" in photo ? (
        <PickedPhotoView photo={photo} {...imageProps} />
      ) : (
        <PictureView picture={photo} {...imageProps} />
      )}
      <Row>
        {photoNumber > 1 && (
          <IconButton
            icon="star-outline"
            aria-label={t`Make photo ${photoNumber} the cover`}
            onPress={onMakeCover}
          />
        )}
        <IconButton
          icon="close"
          aria-label={t`Remove photo ${photoNumber}`}
          style={styles.removeButton}
          onPress={onRemove}
        />
      </Row>
      {upload?.error !== undefined && (
        <Pill
          tone="error"
          icon="alert-circle"
          label={t`Not uploaded`}
          maxFontSizeMultiplier={1.4}
        />
      )}
      {upload && upload.error === undefined && (
        <ProgressBar aria-label={t`Uploading photo ${photoNumber}`} percent={upload.percent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: "45%",
    minHeight: 148,
    justifyContent: "space-between",
    padding: spacing.sm,
    borderRadius: radii.control,
    overflow: "hidden",
  },
  removeButton: { marginLeft: "auto" },
});
