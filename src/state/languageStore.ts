import { create } from "zustand";

import { activateLanguage, DEFAULT_LANGUAGE, type Language } from "@/i18n/languages";

/** In order of precedence. */
interface LanguageSources {
  /** The academy's language while the device is a kiosk. */
  kioskLanguage: Language | null;
  chosenLanguage: Language | null;
  /** The first of the phone's preferred languages that has a catalog. */
  phoneLanguage: Language | null;
}

export const useLanguageStore = create<LanguageSources>(() => ({
  kioskLanguage: null,
  chosenLanguage: null,
  phoneLanguage: null,
}));

// This first subscriber runs before those of components, which then render in the new language.
useLanguageStore.subscribe((sources) => activateLanguage(selectLanguage(sources)));
activateLanguage(DEFAULT_LANGUAGE);

export function getLanguage(): Language {
  return selectLanguage(useLanguageStore.getState());
}

export function useLanguage(): Language {
  return useLanguageStore(selectLanguage);
}

/** Returns a function that unsubscribes. */
export function subscribeToLanguage(listener: () => void): () => void {
  return useLanguageStore.subscribe((sources, previousSources) => {
    if (selectLanguage(sources) !== selectLanguage(previousSources)) {
      listener();
    }
  });
}

function selectLanguage(sources: LanguageSources): Language {
  const { kioskLanguage, chosenLanguage, phoneLanguage } = sources;
  return kioskLanguage ?? chosenLanguage ?? phoneLanguage ?? DEFAULT_LANGUAGE;
}
