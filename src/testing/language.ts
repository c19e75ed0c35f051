import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Language } from "@/i18n/languages";

/** Makes `language` the stored choice that the next start of the app reads. */
export function storeChosenLanguage(language: Language) {
  return AsyncStorage.setItem("language", language);
}

export function deleteChosenLanguage() {
  return AsyncStorage.removeItem("language");
}

/** Matches `text` with or without the word joiners that `Text` inserts on Android. */
export function buildHangulPattern(text: string): RegExp {
  const characters = [...text].map((character) => character.replace(/[.?()]/, "\\$&"));
  return new RegExp(characters.join("\u2060?"));
}
