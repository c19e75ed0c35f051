import { queryOptions } from "@tanstack/react-query";

import { getAccount } from "./generated/api";
import type { Account } from "./generated/api.schemas";
import { queryClient } from "./queryClient";

const ACCOUNT_KEY = "account";

export const accountQueryOptions = queryOptions({ queryKey: [ACCOUNT_KEY], queryFn: fetchAccount });

export function getConsentedChildIds(account: Account): string[] {
  return account.children
    .filter((child) => child.consent_status === "active")
    .map((child) => child.id);
}

async function fetchAccount(): Promise<Account> {
  const account = await getAccount();
  const cachedAccount = queryClient.getQueryData<Account>([ACCOUNT_KEY]);
  const childIds = getConsentedChildIds(account);
  if (cachedAccount && getConsentedChildIds(cachedAccount).some((id) => !childIds.includes(id))) {
    resetQueriesExceptFor(childIds);
  }
  return account;
}

/** Discards all cached data that could concern a child who is not in `childIds`. */
function resetQueriesExceptFor(childIds: string[]): void {
  void queryClient.resetQueries({
    predicate: ({ queryKey }) =>
      queryKey[0] !== ACCOUNT_KEY && !childIds.some((id) => queryKey.includes(id)),
  });
}
