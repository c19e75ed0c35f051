import { expect, type Page } from "@playwright/test";
import { subtle } from "node:crypto";

const NONCE_SIZE = 12;

/** Returns the decrypted query cache that the phone's storage holds. */
export async function readStoredCache(page: Page) {
  const items = await page.evaluate(() => ({ ...localStorage }));
  if (items["encrypted:queries"] === undefined) {
    return "";
  }
  const bytes = Buffer.from(items["encrypted:queries"], "base64");
  const keyBytes = Buffer.from(items["storage-encryption-key"], "base64");
  const key = await subtle.importKey("raw", keyBytes, "AES-GCM", false, ["decrypt"]);
  const algorithm = { name: "AES-GCM", iv: bytes.subarray(0, NONCE_SIZE) };
  return Buffer.from(await subtle.decrypt(algorithm, key, bytes.subarray(NONCE_SIZE))).toString();
}

/** Waits until the stored cache holds the query whose key starts with `queryName`. */
export function waitForStoredQuery(page: Page, queryName: string) {
  return expect.poll(() => readStoredCache(page)).toContain(`"queryKey":["${queryName}"`);
}

export function waitForThumbnailCount(page: Page, expectedCount: number) {
  const countThumbnails = async () => (await (await caches.open("thumbnails")).keys()).length;
  return expect.poll(() => page.evaluate(countThumbnails)).toBe(expectedCount);
}
