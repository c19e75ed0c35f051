import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import type { Adapters } from "@/adapters/AdaptersContext";
import { subscribeToDraftChanges } from "@/drafts/persistence";
import { monitorAppState, monitorConnectivity } from "@/services/connectivity";
import { configureHttpClient } from "@/services/httpInterceptors";
import { restoreKioskSession } from "@/services/kioskSession";
import { subscribeToMessageDrafts } from "@/services/messageDraftPersistence";
import { restoreChosenLanguage, subscribeToLanguageChoice } from "@/services/languagePersistence";
import { monitorPendingSignOuts } from "@/services/pendingSignOuts";
import { invalidateAllQueries } from "@/services/queryClient";
import { subscribeToQueryChanges } from "@/services/queryPersistence";
import { subscribeToChildSelection } from "@/services/selectedChildPersistence";
import { restoreSession } from "@/services/session";
import { closeConfirmation } from "@/state/confirmationStore";
import { subscribeToLanguage } from "@/state/languageStore";
import { useSessionStore } from "@/state/sessionStore";
import { fontAssets } from "@/theme";

import { usePhoneLanguage } from "./phoneLanguage";

void SplashScreen.preventAutoHideAsync();

/** Starts the services behind the splash screen. Returns whether the app can render. */
export function useStartup(apiUrl: string, adapters: Adapters): boolean {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    configureHttpClient(apiUrl, adapters);
    void Promise.allSettled([restoreChosenLanguage(), restoreKioskSession(adapters)]).then(() =>
      restoreSession(adapters),
    );
    return monitorPendingSignOuts(adapters.secureStorage);
  }, [apiUrl, adapters]);
  usePhoneLanguage();
  useEffect(() => subscribeToLanguageChoice(), []);
  useEffect(() => subscribeToLanguage(handleLanguageChange), []);
  useEffect(() => subscribeToQueryChanges(), []);
  useEffect(() => subscribeToDraftChanges(), []);
  useEffect(() => subscribeToMessageDrafts(), []);
  useEffect(() => subscribeToChildSelection(), []);
  useEffect(() => monitorConnectivity(), []);
  useEffect(() => monitorAppState(), []);
  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady;
}

/** An open dialog and the cached responses contain text in the previous language. */
function handleLanguageChange(): void {
  closeConfirmation();
  void invalidateAllQueries();
}
