import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { Platform, TextInput } from "react-native";

import type { Adapters } from "@/adapters/AdaptersContext";
import { cipher } from "@/adapters/cipher";
import { DateTimePicker } from "@/adapters/DateTimePicker";
import { filePicker } from "@/adapters/filePicker";
import { secureStorage } from "@/adapters/secureStorage";
import { sharing } from "@/adapters/sharing";
import { viewer } from "@/adapters/viewer";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserFilePicker } from "./browserFilePicker";
import { browserPasskeyAuthenticator } from "./browserPasskeyAuthenticator";
import { browserSharing } from "./browserSharing";
import { browserStorage } from "./browserStorage";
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
  push: fakePush,
  secureStorage: isBrowser ? browserStorage : secureStorage,
  sharing: isBrowser ? browserSharing : sharing,
  SheetTextInput: isBrowser ? TextInput : BottomSheetTextInput,
  viewer,
};
