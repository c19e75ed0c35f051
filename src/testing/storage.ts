import { waitFor } from "@testing-library/react-native";

import { encryptedStorage } from "@/services/encryptedStorage";

/** Returns the decrypted query cache that the phone's storage holds. */
export async function readStoredCache(): Promise<string> {
  return (await encryptedStorage.getItem("queries")) ?? "";
}

export function waitForStoredText(text: string): Promise<void> {
  return waitFor(async () => expect(await readStoredCache()).toContain(text));
}

export function waitForStoredDraftText(text: string): Promise<void> {
  return waitFor(async () =>
    expect(await encryptedStorage.getItem("grading-drafts")).toContain(text),
  );
}
