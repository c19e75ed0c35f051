/** How long cached screens, thumbnails and drafts stay on the phone after their last update. */
export const MAX_STORAGE_AGE_MS = 14 * 24 * 60 * 60 * 1000;

/** `updatedAt` is in epoch milliseconds. */
export function isExpired(updatedAt: number): boolean {
  return Date.now() - updatedAt > MAX_STORAGE_AGE_MS;
}
