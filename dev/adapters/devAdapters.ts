import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Platform, TextInput } from "react-native";

import type { Adapters } from "@/adapters/AdaptersContext";
import { cipher } from "@/adapters/cipher";
import { DateTimePicker } from "@/adapters/DateTimePicker";
import { filePicker } from "@/adapters/filePicker";
import { photoPicker } from "@/adapters/photoPicker";
import { secureStorage } from "@/adapters/secureStorage";
import { sharing } from "@/adapters/sharing";
import { thumbnailDirectory } from "@/adapters/thumbnailDirectory";
import { viewCapture } from "@/adapters/viewCapture";
import { viewer } from "@/adapters/viewer";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserFilePicker } from "./browserFilePicker";
import { browserPasskeyAuthenticator } from "./browserPasskeyAuthenticator";
import { browserPhotoPicker } from "./browserPhotoPicker";
import { browserSharing } from "./browserSharing";
import { browserStorage } from "./browserStorage";
import { browserThumbnailDirectory } from "./browserThumbnailDirectory";
import { browserViewCapture } from "./browserViewCapture";
import { expoGoPasskeyAuthenticator } from "./expoGoPasskeyAuthenticator";
import { fakeAppStore } from "./fakeAppStore";
import { fakeCalendar } from "./fakeCalendar";
import { fakePush } from "./fakePush";

const isBrowser = Platform.OS === "web";

/** The phone's adapters, with a substitute for each that a browser or Expo Go cannot run. */
export const devAdapters: Adapters = {
  appStore: fakeAppStore,
  calendar: fakeCalendar,
  cipher,
  DateTimePicker: isBrowser ? BrowserDateTimePicker : DateTimePicker,
  filePicker: isBrowser ? browserFilePicker : filePicker,
  passkeyAuthenticator: isBrowser ? browserPasskeyAuthenticator : expoGoPasskeyAuthenticator,
  photoPicker: isBrowser ? browserPhotoPicker : photoPicker,
  push: fakePush,
  secureStorage: isBrowser ? browserStorage : secureStorage,
  sharing: isBrowser ? browserSharing : sharing,
  SheetTextInput: isBrowser ? TextInput : BottomSheetTextInput,
  thumbnailDirectory: isBrowser ? browserThumbnailDirectory : thumbnailDirectory,
  viewCapture: isBrowser ? browserViewCapture : viewCapture,
  viewer,
};
