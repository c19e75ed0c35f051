import { cipher } from "@/adapters/cipher";
import { createFakeAdapters } from "@/testing/fakeAdapters";

import {
  clearThumbnailStorage,
  deleteThumbnails,
  openThumbnailStorage,
  readThumbnail,
  writeThumbnail,
} from "./thumbnailStorage";

const DAY_MS = 24 * 60 * 60 * 1000;

let adapters;
let key;

beforeEach(async () => {
  adapters = { ...createFakeAdapters(), cipher };
  key = await cipher.generateKey();
  await openThumbnailStorage(adapters, key);
});

async function writeThumbnails(count: number) {
  for (let index = 0; index < count; index++) {
    await writeThumbnail(String(index), "data:image");
  }
}

test("a thumbnail's file is encrypted with the key", async () => {
  await writeThumbnail("maze", "data:image");

  const ciphertext = await adapters.thumbnailDirectory.readFile("maze");

  expect(await cipher.decryptText(ciphertext, key)).toBe("data:image");
});

test("at most 300 files are kept", async () => {
  await writeThumbnails(301);

  expect(await adapters.thumbnailDirectory.listFiles()).toHaveLength(300);
});

test("the least recently used thumbnail is deleted first", async () => {
  await writeThumbnails(300);
  await readThumbnail("0");

  await writeThumbnail("maze", "data:image");

  expect([await readThumbnail("0"), await readThumbnail("1")]).toEqual(["data:image", null]);
});

test("a thumbnail is deleted at the first start after 14 days", async () => {
  await writeThumbnail("maze", "data:image");
  const [file] = await adapters.thumbnailDirectory.listFiles();
  file.modifiedAt -= 15 * DAY_MS;

  await openThumbnailStorage(adapters, key);

  expect(await adapters.thumbnailDirectory.listFiles()).toEqual([]);
});

test("a file that the system has deleted reads as null", async () => {
  await writeThumbnail("maze", "data:image");
  await adapters.thumbnailDirectory.deleteFile("maze");

  expect(await readThumbnail("maze")).toBeNull();
});

test.each([
  { cause: "the end of the session", interruptWrite: () => clearThumbnailStorage(adapters) },
  { cause: "a deletion", interruptWrite: () => deleteThumbnails(["maze"]) },
])("$cause cancels a running write", async ({ interruptWrite }) => {
  await Promise.all([writeThumbnail("maze", "data:image"), interruptWrite()]);

  expect(await adapters.thumbnailDirectory.listFiles()).toEqual([]);
});
