import "@/i18n/polyfills";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";

import { phoneAdapters } from "@/adapters/phoneAdapters";
import { App } from "@/App";

const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

registerRootComponent(() => createElement(App, { apiUrl, adapters: phoneAdapters }));
