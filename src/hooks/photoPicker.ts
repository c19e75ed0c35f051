import { t } from "@lingui/core/macro";
import { useEffect, useRef } from "react";
import { Linking } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import type { PickedPhoto } from "@/adapters/photoPicker";
import { showSnackbar } from "@/state/snackbarStore";

/**
 * Takes or picks photos, whose temporary files are deleted when the caller unmounts. A cancellation
 * or a failure resolves to an empty list, and a failure is shown in a snackbar.
 */
export function usePhotoPicker() {
  const { photoPicker } = useAdapters();
  // Null while unmounted.
  const photosRef = useRef<PickedPhoto[] | null>(null);

  useEffect(() => {
    const photos: PickedPhoto[] = [];
    photosRef.current = photos;
    return () => {
      photosRef.current = null;
      photoPicker.deletePhotos(photos);
    };
  }, [photoPicker]);

  function handleResult(result: PickedPhoto[] | "denied"): PickedPhoto[] {
    if (result === "denied") {
      showSnackbar(t`Allow Codetrail to use the camera in your phone’s settings.`, {
        label: t`Settings`,
        onPress: () => void Linking.openSettings(),
      });
      return [];
    }
    if (photosRef.current === null) {
      photoPicker.deletePhotos(result);
      return [];
    }
    photosRef.current.push(...result);
    return result;
  }

  return {
    takePhoto: () => photoPicker.takePhoto().then(handleResult, handleFailure),
    pickPhotos: (maxCount: number) =>
      photoPicker.pickPhotos(maxCount).then(handleResult, handleFailure),
  };
}

function handleFailure(): PickedPhoto[] {
  showSnackbar(t`We couldn’t get that photo. Please try again.`);
  return [];
}
