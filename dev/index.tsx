import "@/i18n/polyfills";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { App } from "@/App";

import { devAdapters } from "./adapters/devAdapters";
import { getApiUrl } from "./apiUrl";
import { emulateTextSize } from "./browserTextSize";
import { TestLogins } from "./TestLogins";

function DevApp() {
  return (
    <App apiUrl={getApiUrl()} adapters={devAdapters}>
      <TestLogins />
    </App>
  );
}

if (Platform.OS === "web") {
  // On a phone, `Text` breaks Korean lines between words.
  document.body.style.wordBreak = "keep-all";
  emulateTextSize();
}

registerRootComponent(DevApp);
