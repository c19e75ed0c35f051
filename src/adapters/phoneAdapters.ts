import type { Adapters } from "./AdaptersContext";
import { cipher } from "./cipher";
import { DateTimePicker } from "./DateTimePicker";
import { filePicker } from "./filePicker";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { viewer } from "./viewer";

export const phoneAdapters: Adapters = {
  cipher,
  DateTimePicker,
  filePicker,
  secureStorage,
  sharing,
  viewer,
};
