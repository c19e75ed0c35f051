import "dayjs/locale/ko";

import { i18n, type Messages } from "@lingui/core";
import { locale as setDayjsLocale } from "dayjs";

import { messages as en } from "./generated/en";
import { messages as ko } from "./generated/ko";
import languageNames from "./languageNames.json";
import "./valueEscaping";

export type Language = keyof typeof languageNames;

export const DEFAULT_LANGUAGE: Language = "en";

const CATALOGS: Record<Language, Messages> = { en, ko };

/** Each language with its name in that language. */
export const LANGUAGE_OPTIONS = Object.keys(languageNames)
  .filter(isLanguage)
  .map((language) => ({ value: language, label: languageNames[language] }));

export function isLanguage(code: string | null): code is Language {
  return code !== null && code in languageNames;
}

/** Sets the language of every later `t` call and date format. */
export function activateLanguage(language: Language): void {
  i18n.loadAndActivate({ locale: language, messages: CATALOGS[language] });
  setDayjsLocale(language);
}
