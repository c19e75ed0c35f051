import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Cipher } from "@/adapters/cipher";

const ITEM_PREFIX = "encrypted:";

let activeEncryption: { cipher: Cipher; key: string } | null = null;
let writeCount = 0;
const storedWriteIndexes = new Map<string, number>();

/** AsyncStorage under the session's key. Without a session it reads and writes nothing. */
export const encryptedStorage = {
  /** An item that cannot be decrypted reads as null. */
  async getItem(name: string): Promise<string | null> {
    const ciphertext = await AsyncStorage.getItem(ITEM_PREFIX + name);
    if (ciphertext === null || activeEncryption === null) {
      return null;
    }
    return activeEncryption.cipher.decryptText(ciphertext, activeEncryption.key).catch(() => null);
  },

  async setItem(name: string, value: string): Promise<void> {
    const encryption = activeEncryption;
    if (encryption === null) {
      return;
    }
    const writeIndex = ++writeCount;
    const ciphertext = await encryption.cipher.encryptText(value, encryption.key);
    // While `value` is being encrypted, the session can end or a later write can finish.
    if (encryption === activeEncryption && writeIndex > (storedWriteIndexes.get(name) ?? 0)) {
      storedWriteIndexes.set(name, writeIndex);
      await AsyncStorage.setItem(ITEM_PREFIX + name, ciphertext);
    }
  },

  removeItem(name: string): Promise<void> {
    return AsyncStorage.removeItem(ITEM_PREFIX + name);
  },
};

export function openEncryptedStorage(cipher: Cipher, key: string): void {
  activeEncryption = { cipher, key };
}

export async function clearEncryptedStorage(): Promise<void> {
  activeEncryption = null;
  const names = await AsyncStorage.getAllKeys();
  await Promise.all(
    names
      .filter((name) => name.startsWith(ITEM_PREFIX))
      .map((name) => AsyncStorage.removeItem(name)),
  );
}
