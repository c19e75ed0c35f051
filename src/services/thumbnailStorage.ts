// Keeps the most recently shown thumbnails for offline reading, under the session's key.
import type { Adapters } from "@/adapters/AdaptersContext";

import { isExpired } from "./storageExpiry";

// A stored thumbnail takes up to 80 KB. `filterReadablePhotos` accepts no more ids than this.
const MAX_THUMBNAIL_COUNT = 300;

type StorageAdapters = Pick<Adapters, "cipher" | "thumbnailDirectory">;

interface ThumbnailStorage extends StorageAdapters {
  key: string;
  /** The least recently used is first. */
  pictureIds: Set<string>;
}

let activeStorage: ThumbnailStorage | null = null;

export async function openThumbnailStorage(adapters: StorageAdapters, key: string): Promise<void> {
  const { cipher, thumbnailDirectory } = adapters;
  const files = await thumbnailDirectory.listFiles();
  files.sort((first, second) => first.modifiedAt - second.modifiedAt);
  const pictureIds = new Set(files.map((file) => file.name));
  activeStorage = { cipher, thumbnailDirectory, key, pictureIds };
  const expiredFiles = files.filter((file) => isExpired(file.modifiedAt));
  await deleteThumbnails(expiredFiles.map((file) => file.name));
}

/** Deletes every thumbnail. Nothing is stored until the storage is opened again. */
export async function clearThumbnailStorage(adapters: StorageAdapters): Promise<void> {
  activeStorage = null;
  const files = await adapters.thumbnailDirectory.listFiles();
  await Promise.all(files.map((file) => adapters.thumbnailDirectory.deleteFile(file.name)));
}

export function listStoredPictureIds(): string[] {
  return [...(activeStorage?.pictureIds ?? [])];
}

/** Returns null also for an unreadable file: the system can clear its cache at any time. */
export async function readThumbnail(pictureId: string): Promise<string | null> {
  const storage = activeStorage;
  if (!storage?.pictureIds.has(pictureId)) {
    return null;
  }
  markAsUsed(storage, pictureId);
  try {
    const ciphertext = await storage.thumbnailDirectory.readFile(pictureId);
    return await storage.cipher.decryptText(ciphertext, storage.key);
  } catch {
    return null;
  }
}

export async function writeThumbnail(pictureId: string, dataUri: string): Promise<void> {
  const storage = activeStorage;
  if (storage === null) {
    return;
  }
  markAsUsed(storage, pictureId);
  await deleteThumbnails(listStoredPictureIds().slice(0, -MAX_THUMBNAIL_COUNT));
  const ciphertext = await storage.cipher.encryptText(dataUri, storage.key);
  // While `dataUri` is being encrypted, the session can end or the thumbnail can be deleted.
  if (storage === activeStorage && storage.pictureIds.has(pictureId)) {
    await storage.thumbnailDirectory.writeFile(pictureId, ciphertext);
  }
}

export async function deleteThumbnails(pictureIds: string[]): Promise<void> {
  const storage = activeStorage;
  if (storage !== null) {
    pictureIds.forEach((id) => storage.pictureIds.delete(id));
    await Promise.all(pictureIds.map((id) => storage.thumbnailDirectory.deleteFile(id)));
  }
}

function markAsUsed(storage: ThumbnailStorage, pictureId: string): void {
  storage.pictureIds.delete(pictureId);
  storage.pictureIds.add(pictureId);
}
