import type { AppStore } from "@/adapters/appStore";
import { showSnackbar } from "@/state/snackbarStore";

export const fakeAppStore: AppStore = {
  openListing: async () => showSnackbar("A release build opens its store listing here."),
};
