import { useQuery } from "@tanstack/react-query";

import { performWrite } from "@/hooks/mutations";
import { accountQueryOptions, updateCachedAccount } from "@/services/account";
import * as api from "@/services/generated/api";
import type { DisplayNameInput, EmailCodeVerification } from "@/services/generated/api.schemas";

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
