import { Platform } from "react-native";

import type { Adapters } from "@/adapters/AdaptersContext";
import { cipher } from "@/adapters/cipher";
import { DateTimePicker } from "@/adapters/DateTimePicker";
import { secureStorage } from "@/adapters/secureStorage";
import { sharing } from "@/adapters/sharing";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserSharing } from "./browserSharing";
import { browserStorage } from "./browserStorage";

const isBrowser = Platform.OS === "web";

/** The phone's adapters, with a substitute for each that a browser or Expo Go cannot run. */
export const devAdapters: Adapters = {
  cipher,
  DateTimePicker: isBrowser ? BrowserDateTimePicker : DateTimePicker,
  secureStorage: isBrowser ? browserStorage : secureStorage,
  sharing: isBrowser ? browserSharing : sharing,
};
