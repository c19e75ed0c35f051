import { focusManager, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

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

/** Makes the app's language that of the account's pushes and e-mails. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const { data: account, dataUpdatedAt } = useAccountQuery();
  const isSynced = account === undefined || account.language === language;

  // Each refetch changes `dataUpdatedAt`, which retries a write that failed or was skipped.
  useEffect(() => {
    // In the background, the app would overwrite the language of the phone that is in use.
    if (!isSynced && focusManager.isFocused()) {
      updateLanguage({ language }).catch(() => undefined);
    }
  }, [isSynced, language, dataUpdatedAt]);
}

function updateLanguage(input: LanguageInput): Promise<void> {
  return api.updateLanguage(input).then(() => updateCachedAccount(() => input));
}
