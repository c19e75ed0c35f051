import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useIsInForeground } from "@/hooks/foreground";
import { performWrite } from "@/hooks/mutations";
import { accountQueryOptions, updateCachedAccount } from "@/services/account";
import * as api from "@/services/generated/api";
import type {
  DisplayNameInput,
  EmailCodeVerification,
  LanguageInput,
} from "@/services/generated/api.schemas";
import { useLanguage } from "@/state/languageStore";

export function useAccountQuery() {
  return useQuery(accountQueryOptions);
}

export function updateDisplayName(input: DisplayNameInput): Promise<void> {
  return performWrite(api.updateDisplayName(input).then(() => updateCachedAccount(() => input)));
}

export function changeEmail({ email, code }: EmailCodeVerification): Promise<void> {
  return performWrite(
    api.changeEmail({ email, code }).then(() => updateCachedAccount(() => ({ email }))),
  );
}

/**
 * Makes the app's language that of the account's pushes and e-mails, once after each start, return
 * to the foreground and change of language. A later difference is the choice of another phone.
 */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isInForeground = useIsInForeground();
  const { data: account, dataUpdatedAt } = useAccountQuery();
  const isSynced = account === undefined || account.language === language;
  // Null while no sync is pending.
  const startTimeRef = useRef<number | null>(null);

  useEffect(() => {
    startTimeRef.current = isInForeground ? Date.now() : null;
  }, [language, isInForeground]);

  // Each refetch changes `dataUpdatedAt`, which retries a failed write.
  useEffect(() => {
    if (startTimeRef.current === null) {
      return;
    }
    if (!isSynced) {
      updateLanguage({ language }).catch(() => undefined);
    } else if (dataUpdatedAt >= startTimeRef.current) {
      startTimeRef.current = null;
    }
  }, [language, isInForeground, isSynced, dataUpdatedAt]);
}

function updateLanguage(input: LanguageInput): Promise<void> {
  return api.updateLanguage(input).then(() => updateCachedAccount(() => input));
}
