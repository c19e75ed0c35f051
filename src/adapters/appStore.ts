import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

/** The App Store or Google Play. */
export interface AppStore {
  openListing: () => Promise<void>;
}

export const appStore: AppStore = {
  openListing: () => Linking.openURL(Constants.expoConfig?.extra?.storeUrls[Platform.OS]),
};
