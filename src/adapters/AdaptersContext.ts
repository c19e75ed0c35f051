import { type ComponentType, createContext, use } from "react";

import type { Cipher } from "./cipher";
import type { DateTimePickerProps } from "./DateTimePicker";
import type { FilePicker } from "./filePicker";
import type { PasskeyAuthenticator } from "./passkeyAuthenticator";
import type { SecureStorage } from "./secureStorage";
import type { Sharing } from "./sharing";
import type { Viewer } from "./viewer";

/** The device features that the entry point passes to `<App>`. */
export interface Adapters {
  cipher: Cipher;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
  passkeyAuthenticator: PasskeyAuthenticator;
  secureStorage: SecureStorage;
  sharing: Sharing;
  viewer: Viewer;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) {
    throw new Error("useAdapters requires an AdaptersContext provider.");
  }
  return adapters;
}
