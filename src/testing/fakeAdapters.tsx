import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import { TextInput } from "react-native";

import type { Adapters } from "@/adapters/AdaptersContext";
import type { Cipher } from "@/adapters/cipher";
import type { DateTimePickerProps } from "@/adapters/DateTimePicker";
import type { SecureStorage } from "@/adapters/secureStorage";
import type { ThumbnailDirectory } from "@/adapters/thumbnailDirectory";

import { createFakePush } from "./fakePush";

const ZERO_IV = Buffer.alloc(16);

const fakeCipher: Cipher = {
  generateKey: async () => randomBytes(16).toString("hex"),
  encryptText: async (text, key) =>
    createCipheriv("aes-256-ctr", key, ZERO_IV).update(text).toString("base64"),
  decryptText: async (ciphertext, key) =>
    createDecipheriv("aes-256-ctr", key, ZERO_IV).update(ciphertext, "base64").toString(),
};

/** Confirms the text that a test enters in the input labelled "<title> picker". */
function FakeDateTimePicker({ title, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label={`${title} picker`} onChangeText={onConfirm} />;
}

function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeThumbnailDirectory(): ThumbnailDirectory {
  const files = new Map<string, { name: string; text: string; modifiedAt: number }>();
  return {
    listFiles: async () => [...files.values()],
    readFile: async (name) => files.get(name).text,
    writeFile: async (name, text) => void files.set(name, { name, text, modifiedAt: Date.now() }),
    deleteFile: async (name) => void files.delete(name),
  };
}

export function createFakeAdapters(): Adapters {
  return {
    appStore: { openListing: jest.fn(async () => undefined) },
    calendar: { addEvent: jest.fn(async () => "added") },
    cipher: fakeCipher,
    DateTimePicker: FakeDateTimePicker,
    filePicker: {
      pickDocuments: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      deleteCopies: jest.fn(),
    },
    passkeyAuthenticator: {
      deviceName: "iPhone",
      isAvailable: jest.fn(async () => false),
      createCredential: jest.fn(async () => null),
      getCredential: jest.fn(async () => null),
    },
    photoPicker: {
      takePhoto: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      deletePhotos: jest.fn(),
    },
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(),
    },
    SheetTextInput: TextInput,
    thumbnailDirectory: createFakeThumbnailDirectory(),
    viewCapture: { capturePng: jest.fn(async () => new Uint8Array([137, 80])) },
    viewer: { openUrl: jest.fn(async () => undefined) },
  };
}
