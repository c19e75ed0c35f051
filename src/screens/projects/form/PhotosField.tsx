import { t } from "@lingui/core/macro";
import { useEffect, useEffectEvent } from "react";
import { useController } from "react-hook-form";

import type { PickedPhoto } from "@/adapters/photoPicker";
import { Field } from "@/components/forms/Field";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Banner } from "@/components/ui/Banner";
import { CardButton } from "@/components/ui/CardButton";
import { Row } from "@/components/ui/Row";
import { useShiftGuard } from "@/components/ui/ShiftGuard";
import { usePhotoPicker } from "@/hooks/photoPicker";
import type { Uploader } from "@/hooks/uploader";
import type { ProjectFormOptions } from "@/services/generated/api.schemas";
import { isUnreachableError } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";
import { getPhotoBlockReason } from "@/utils/consentTexts";

import { PhotoTile } from "./PhotoTile";
import { type FormPhoto, MAX_PHOTO_COUNT, type ProjectApiForm } from "./projectSchema";

interface PhotosFieldProps {
  form: ProjectApiForm;
  uploader: Uploader<PickedPhoto>;
  permission: ProjectFormOptions["photo_permission"];
  /** Opens the camera on mount, if photos are allowed. */
  opensCamera: boolean;
}

export function PhotosField({ form, uploader, permission, opensCamera }: PhotosFieldProps) {
  const picker = usePhotoPicker();
  const { field, fieldState } = useController({ control: form.control, name: "photos" });
  const { ref, value: photos, onChange } = field;
  const uploadError = uploader.pendingUploads.find(({ error }) => error !== undefined)?.error;
  const getGuardStyle = useShiftGuard(photos.map(({ id }) => id));
  const freeSlotCount = MAX_PHOTO_COUNT - photos.length;

  async function addPhotos(pickerResult: Promise<PickedPhoto[]>) {
    const pickedPhotos = await pickerResult;
    const newPhotos = pickedPhotos.map((photo) => ({ ...photo, id: uploader.startUpload(photo) }));
    // The value can change while the picker resizes its photos.
    onChange([...form.getValues("photos"), ...newPhotos]);
  }

  function listOtherPhotos(photo: FormPhoto) {
    return photos.filter(({ id }) => id !== photo.id);
  }

  function removePhoto(photo: FormPhoto) {
    uploader.cancelUpload(photo.id);
    onChange(listOtherPhotos(photo));
  }

  const handleMount = useEffectEvent(() => {
    if (opensCamera && permission === "allowed") {
      void addPhotos(picker.takePhoto());
    }
  });
  useEffect(() => handleMount(), []);

  return (
    <Field
      label={t`Photos`}
      hint={
        permission === "allowed"
          ? t`Up to ${{ photoCount: MAX_PHOTO_COUNT }}. Keep other children out of the picture.`
          : undefined
      }
      errorMessage={fieldState.error?.message}
      focusRef={ref}
    >
      <Row wraps>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            photoNumber={index + 1}
            upload={uploader.pendingUploads.find(({ id }) => id === photo.id)}
            style={getGuardStyle(index)}
            onMakeCover={() => onChange([photo, ...listOtherPhotos(photo)])}
            onRemove={() => removePhoto(photo)}
          />
        ))}
      </Row>
      {permission !== "allowed" && (
        <Banner tone="info" icon="camera-off-outline" message={getPhotoBlockReason(permission)} />
      )}
      {permission === "allowed" && uploadError !== undefined && (
        <ErrorBanner
          message={getErrorMessage(uploadError)}
          isUnreachable={isUnreachableError(uploadError)}
          onRetry={uploader.retryFailedUploads}
        />
      )}
      {permission === "allowed" && freeSlotCount > 0 && (
        <Row wraps>
          <CardButton
            label={t`Take a photo`}
            icon="camera-outline"
            onPress={() => void addPhotos(picker.takePhoto())}
          />
          <CardButton
            label={t`Choose photos`}
            icon="image-outline"
            onPress={() => void addPhotos(picker.pickPhotos(freeSlotCount))}
          />
        </Row>
      )}
    </Field>
  );
}
