// Pictures are loaded as data URIs, so no image loader sees the session token or writes a file.
import { QueryClient, queryOptions } from "@tanstack/react-query";
import { Image } from "expo-image";

import { isClientError, isUnreachableError } from "@/utils/apiError";
import { decodeBase64, encodeBase64 } from "@/utils/base64";

import { downloadFile } from "./fileTransfer";
import type { Picture } from "./generated/api.schemas";
import { sendRequest } from "./httpClient";
import {
  deleteThumbnails,
  listStoredPictureIds,
  readThumbnail,
  writeThumbnail,
} from "./thumbnailStorage";

export type PictureVariant = "thumbnail" | "full";

const DATA_URI_PREFIX = "data:image/jpeg;base64,";
const DOWNLOAD_TIMEOUT_MS = 60_000;
const UNUSED_PICTURE_LIFETIME_MS = 10_000;
const MAX_RETRY_COUNT = 2;

/** Separate from `queryClient`, which is persisted and refetched. A picture never changes. */
export const pictureClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: "always",
      staleTime: Infinity,
      gcTime: UNUSED_PICTURE_LIFETIME_MS,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && !isClientError(error) && !isUnreachableError(error),
    },
  },
});

export function createPictureOptions(picture: Picture, variant: PictureVariant) {
  return queryOptions({
    queryKey: [picture.id, variant],
    queryFn: ({ signal }) =>
      variant === "full" ? downloadDataUri(picture.path, signal) : loadThumbnail(picture, signal),
  });
}

/** Returns the JPEG of `picture` at its full size. */
export async function loadPictureBytes(picture: Picture): Promise<Uint8Array<ArrayBuffer>> {
  const dataUri = await pictureClient.fetchQuery(createPictureOptions(picture, "full"));
  return decodeBase64(dataUri.slice(DATA_URI_PREFIX.length));
}

/** Removes the pictures from storage and memory. Those on a screen are shown as failed. */
export async function discardPictures(pictureIds: string[]): Promise<void> {
  // A running download would store its thumbnail again.
  await Promise.all(pictureIds.map((id) => pictureClient.cancelQueries({ queryKey: [id] })));
  await deleteThumbnails(pictureIds);
  for (const id of pictureIds) {
    const error = new Error(`The picture with id=${id} was discarded.`);
    const queries = pictureClient.getQueryCache().findAll({ queryKey: [id] });
    queries.forEach((query) => query.setState({ status: "error", data: undefined, error }));
  }
  await Image.clearMemoryCache();
}

/** The pictures on a screen are requested again, because some can still be readable. */
export async function discardAllPictures(): Promise<void> {
  const queries = pictureClient.getQueryCache().getAll();
  const loadedIds = queries.map(({ queryKey }) => String(queryKey[0]));
  await discardPictures([...new Set([...loadedIds, ...listStoredPictureIds()])]);
  reloadFailedPictures();
}

export function reloadFailedPictures(): void {
  void pictureClient.invalidateQueries({ predicate: ({ state }) => state.status === "error" });
}

export async function clearPictureMemory(): Promise<void> {
  pictureClient.clear();
  await Image.clearMemoryCache();
}

async function loadThumbnail(picture: Picture, signal: AbortSignal): Promise<string> {
  const storedDataUri = await readThumbnail(picture.id);
  if (storedDataUri !== null) {
    return storedDataUri;
  }
  const dataUri = await downloadDataUri(picture.thumbnail_path, signal);
  // After a failed write, the thumbnail is only unavailable offline.
  await writeThumbnail(picture.id, dataUri).catch(() => undefined);
  return dataUri;
}

async function downloadDataUri(path: string, signal: AbortSignal): Promise<string> {
  const config = { url: path, signal, timeout: DOWNLOAD_TIMEOUT_MS };
  const bytes = await downloadFile((options) => sendRequest(config, options));
  return DATA_URI_PREFIX + encodeBase64(bytes);
}
