import { openBrowserAsync } from "expo-web-browser";

/** The in-app browser. */
export interface Viewer {
  openUrl: (url: string) => Promise<void>;
}

export const viewer: Viewer = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
};
