import { encryptedStorage, openEncryptedStorage } from "./encryptedStorage";

test("a slow write does not replace a later one", async () => {
  let finishSlowEncryption;
  const slowEncryption = new Promise((resolve) => (finishSlowEncryption = resolve));
  const cipher = {
    encryptText: async (text) => (text === "first" ? slowEncryption : text),
    decryptText: async (text) => text,
  };
  openEncryptedStorage(cipher, "key");
  const firstWrite = encryptedStorage.setItem("item", "first");
  await encryptedStorage.setItem("item", "second");

  finishSlowEncryption("first");
  await firstWrite;

  expect(await encryptedStorage.getItem("item")).toBe("second");
});
