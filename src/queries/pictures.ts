import { useIsFetching, useMutation, useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/AdaptersContext";
import type { Picture } from "@/services/generated/api.schemas";
import {
  createPictureOptions,
  loadPictureBytes,
  pictureClient,
  type PictureVariant,
} from "@/services/pictures";
import { useIsOffline } from "@/state/connectionStore";
import { showSnackbar } from "@/state/snackbarStore";
import { getErrorMessage } from "@/utils/apiError";

/** Loads `picture` while the caller is mounted. Without the full size, `uri` is the thumbnail. */
export function usePictureSource(picture: Picture, variant: PictureVariant) {
  const thumbnail = usePictureQuery(picture, "thumbnail");
  const requested = usePictureQuery(picture, variant);
  return {
    uri: requested.data ?? thumbnail.data,
    hasFailed: thumbnail.isError && requested.isError,
    reloadPicture: () => void requested.refetch(),
  };
}

/** Returns whether a capture of the screen would still lack a picture. */
export function useArePicturesLoading(): boolean {
  return useIsFetching({}, pictureClient) > 0;
}

/** Opens the share sheet with a picture at its full size, in a file that is named `title`. */
export function useSharePicture() {
  const { sharing } = useAdapters();
  return useMutation({
    async mutationFn({ picture, title }: { picture: Picture; title: string }) {
      await sharing.shareFile(`${title}.jpg`, await loadPictureBytes(picture));
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
}

function usePictureQuery(picture: Picture, variant: PictureVariant) {
  const isOffline = useIsOffline();
  return useQuery(
    {
      ...createPictureOptions(picture, variant),
      // A query that failed offline runs again when the reconnection enables it.
      enabled: (query) => !isOffline || query.state.status !== "error",
    },
    pictureClient,
  );
}
