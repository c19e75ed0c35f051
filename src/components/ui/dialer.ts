import { t } from "@lingui/core/macro";
import { Linking } from "react-native";

import { showSnackbar } from "@/state/snackbarStore";

/** Opens the `tel:` URL. A device without a dialer shows `phoneNumber` instead. */
export function openDialer(url: string, phoneNumber: string): void {
  Linking.openURL(url).catch(() =>
    showSnackbar(t`This device can’t make calls. The number is ${phoneNumber}.`),
  );
}
