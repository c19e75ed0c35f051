import type { Adapters } from "./AdaptersContext";
import { cipher } from "./cipher";
import { DateTimePicker } from "./DateTimePicker";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";

export const phoneAdapters: Adapters = {
  cipher,
  DateTimePicker,
  secureStorage,
  sharing,
};
