import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import { decodeBase64 } from "@/utils/base64";

/** AES-256-GCM. Keys and ciphertexts are base64 strings. */
export interface Cipher {
  generateKey: () => Promise<string>;
  encryptText: (text: string, key: string) => Promise<string>;
  decryptText: (ciphertext: string, key: string) => Promise<string>;
}

export const cipher: Cipher = {
  async generateKey() {
    const aesKey = await AESEncryptionKey.generate();
    return aesKey.encoded("base64");
  },

  async encryptText(text, key) {
    const aesKey = await AESEncryptionKey.import(key, "base64");
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), aesKey);
    return sealedData.combined("base64");
  },

  async decryptText(ciphertext, key) {
    const aesKey = await AESEncryptionKey.import(key, "base64");
    // On Android, fromCombined accepts only bytes.
    const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
    const output = await aesDecryptAsync(sealedData, aesKey);
    // Android 7 to 8.1 pad `output` with one zero byte for each byte of the tag.
    const plaintextSize = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(output.subarray(0, plaintextSize));
  },
};
