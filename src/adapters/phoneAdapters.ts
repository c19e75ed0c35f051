import { BottomSheetTextInput } from "@gorhom/bottom-sheet";

import type { Adapters } from "./AdaptersContext";
import { appStore } from "./appStore";
import { calendar } from "./calendar";
import { cipher } from "./cipher";
import { DateTimePicker } from "./DateTimePicker";
import { filePicker } from "./filePicker";
import { passkeyAuthenticator } from "./passkeyAuthenticator";
import { photoPicker } from "./photoPicker";
import { push } from "./push";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { thumbnailDirectory } from "./thumbnailDirectory";
import { viewCapture } from "./viewCapture";
import { viewer } from "./viewer";

export const phoneAdapters: Adapters = {
  appStore,
  calendar,
  cipher,
  DateTimePicker,
  filePicker,
  passkeyAuthenticator,
  photoPicker,
  push,
  secureStorage,
  sharing,
  SheetTextInput: BottomSheetTextInput,
  thumbnailDirectory,
  viewCapture,
  viewer,
};
