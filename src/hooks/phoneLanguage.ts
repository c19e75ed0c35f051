import { useLocales } from "expo-localization";
import { useEffect } from "react";
import { create } from "zustand";

import { isLanguage } from "@/i18n/languages";
import { useLanguageStore } from "@/state/languageStore";

const useLockStore = create(() => ({ lockCount: 0 }));

/** Copies the phone's language to the language store. A change waits until no lock is held. */
export function usePhoneLanguage(): void {
  const languageCodes = useLocales().map((locale) => locale.languageCode);
  const phoneLanguage = languageCodes.find(isLanguage) ?? null;
  const isLocked = useLockStore(({ lockCount }) => lockCount > 0);

  useEffect(() => {
    if (!isLocked) {
      useLanguageStore.setState({ phoneLanguage });
    }
  }, [phoneLanguage, isLocked]);
}

/** A change of language remounts every screen, so a caller that can contain input holds a lock. */
export function usePhoneLanguageLock(isLocked = true): void {
  useEffect(() => {
    if (isLocked) {
      useLockStore.setState(({ lockCount }) => ({ lockCount: lockCount + 1 }));
      return () => useLockStore.setState(({ lockCount }) => ({ lockCount: lockCount - 1 }));
    }
  }, [isLocked]);
}
