import { type ComponentType, createContext, use } from "react";
import type { TextInputProps } from "react-native";

import type { AppStore } from "./appStore";
import type { DeviceCalendar } from "./calendar";
import type { Cipher } from "./cipher";
import type { DateTimePickerProps } from "./DateTimePicker";
import type { FilePicker } from "./filePicker";
import type { PasskeyAuthenticator } from "./passkeyAuthenticator";
import type { PhotoPicker } from "./photoPicker";
import type { Push } from "./push";
import type { SecureStorage } from "./secureStorage";
import type { Sharing } from "./sharing";
import type { ThumbnailDirectory } from "./thumbnailDirectory";
import type { ViewCapture } from "./viewCapture";
import type { Viewer } from "./viewer";

/** The device features that the entry point passes to `<App>`. */
export interface Adapters {
  appStore: AppStore;
  calendar: DeviceCalendar;
  cipher: Cipher;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  filePicker: FilePicker;
  passkeyAuthenticator: PasskeyAuthenticator;
  photoPicker: PhotoPicker;
  push: Push;
  secureStorage: SecureStorage;
  sharing: Sharing;
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  thumbnailDirectory: ThumbnailDirectory;
  viewCapture: ViewCapture;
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
