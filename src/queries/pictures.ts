import { useIsFetching, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAdapters } from "@/adapters/AdaptersContext";
import type { Sharing } from "@/adapters/sharing";
import { useAccount } from "@/hooks/account";
import { showErrorSnackbar } from "@/hooks/mutations";
import * as api from "@/services/generated/api";
import type { Picture } from "@/services/generated/api.schemas";
import {
  createPictureOptions,
  discardPictures,
  loadPictureBytes,
  pictureClient,
  type PictureVariant,
  reloadFailedPictures,
} from "@/services/pictures";
import { listStoredPictureIds } from "@/services/thumbnailStorage";
import { useIsOffline } from "@/state/connectionStore";

// Every deletion has an event, so the interval only covers a lost one.
const CLEANUP_INTERVAL_MS = 15 * 60_000;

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
    onError: showErrorSnackbar,
  });
}

/**
 * Discards the stored pictures that the server no longer serves to this user. As a query, it runs
 * at the start, and after a deletion's event, a write and a reconnection.
 */
export function useStoredPictureCleanup(): void {
  const { sharing } = useAdapters();
  useQuery({
    queryKey: ["stored-pictures"],
    queryFn: () => discardUnreadablePictures(sharing),
    refetchInterval: CLEANUP_INTERVAL_MS,
    refetchOnWindowFocus: false,
    notifyOnChangeProps: [],
  });
}

/** Retries whenever the account is refetched, as after a renewed consent or in the foreground. */
export function useFailedPictureReload(): void {
  const account = useAccount();
  useEffect(() => reloadFailedPictures(), [account]);
}

/** Returns the number of discarded pictures. */
async function discardUnreadablePictures(sharing: Sharing): Promise<number> {
  const storedIds = listStoredPictureIds();
  if (storedIds.length === 0) {
    return 0;
  }
  const { photo_ids: readableIds } = await api.filterReadablePhotos({ photo_ids: storedIds });
  const unreadableIds = storedIds.filter((id) => !readableIds.includes(id));
  if (unreadableIds.length > 0) {
    await Promise.all([discardPictures(unreadableIds), sharing.deleteSharedFiles()]);
  }
  return unreadableIds.length;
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
