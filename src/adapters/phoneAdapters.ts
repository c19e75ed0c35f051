import type { Adapters } from "./AdaptersContext";
import { cipher } from "./cipher";
import { DateTimePicker } from "./DateTimePicker";
import { filePicker } from "./filePicker";
import { passkeyAuthenticator } from "./passkeyAuthenticator";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { viewer } from "./viewer";

export const phoneAdapters: Adapters = {
  cipher,
  DateTimePicker,
  filePicker,
  passkeyAuthenticator,
  secureStorage,
  sharing,
  viewer,
};
