import AsyncStorage from "@react-native-async-storage/async-storage";

import { isLanguage } from "@/i18n/languages";
import { useLanguageStore } from "@/state/languageStore";

// The item is unencrypted, because the sign-in screen needs it without a session.
const ITEM_NAME = "language";

export async function restoreChosenLanguage(): Promise<void> {
  const code = await AsyncStorage.getItem(ITEM_NAME).catch(() => null);
  useLanguageStore.setState({ chosenLanguage: isLanguage(code) ? code : null });
}

/** Persists the chosen language after every change. Returns a function that unsubscribes. */
export function subscribeToLanguageChoice(): () => void {
  return useLanguageStore.subscribe(({ chosenLanguage }, previousState) => {
    if (chosenLanguage !== previousState.chosenLanguage) {
      // After a failed write, the next start only uses the previous language.
      AsyncStorage.setItem(ITEM_NAME, chosenLanguage ?? "").catch(() => undefined);
    }
  });
}
