import { createDecipheriv } from "node:crypto";

import { cipher } from "./cipher";

const TEXT = "Zoë and 홍길동";

test("decryption returns the original text", async () => {
  const key = await cipher.generateKey();

  const ciphertext = await cipher.encryptText(TEXT, key);

  expect(await cipher.decryptText(ciphertext, key)).toBe(TEXT);
});

test("the zero bytes that Android 7 to 8.1 append are removed", async () => {
  const key = await cipher.generateKey();
  const ciphertext = await cipher.encryptText(TEXT, key);
  const paddedOutput = new Uint8Array([...Buffer.from(TEXT), ...Buffer.alloc(16)]);
  jest
    .spyOn(jest.requireMock("expo-crypto"), "aesDecryptAsync")
    .mockResolvedValueOnce(paddedOutput);

  expect(await cipher.decryptText(ciphertext, key)).toBe(TEXT);
});

test("the ciphertext is AES-256-GCM", async () => {
  const key = await cipher.generateKey();
  const bytes = Buffer.from(await cipher.encryptText(TEXT, key), "base64");
  const [nonce, body] = [bytes.subarray(0, 12), bytes.subarray(12, -16)];

  const decipher = createDecipheriv("aes-256-gcm", Buffer.from(key, "base64"), nonce);

  expect(decipher.update(body).toString()).toBe(TEXT);
});

test("another key cannot decrypt", async () => {
  const ciphertext = await cipher.encryptText(TEXT, await cipher.generateKey());

  await expect(cipher.decryptText(ciphertext, await cipher.generateKey())).rejects.toThrow();
});
