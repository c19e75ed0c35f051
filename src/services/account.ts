import { queryOptions } from "@tanstack/react-query";

import { getAccount } from "./generated/api";
import type { Account } from "./generated/api.schemas";
import { queryClient } from "./queryClient";

const ACCOUNT_KEY = "account";
// Every change of the account has an event, so the interval only covers a lost one.
const REFETCH_INTERVAL_MS = 5 * 60_000;

export const accountQueryOptions = queryOptions({
  queryKey: [ACCOUNT_KEY],
  queryFn: fetchAccount,
  refetchInterval: REFETCH_INTERVAL_MS,
});

export function getConsentedChildIds(account: Account): string[] {
  return account.children
    .filter((child) => child.consent_status === "active")
    .map((child) => child.id);
}

/** Applies a withdrawal to the cache without a refetch, which could fail and leave the data. */
export function markConsentWithdrawn(studentId: string): void {
  const cachedAccount = getCachedAccount();
  if (cachedAccount === undefined) {
    return;
  }
  const account: Account = {
    ...cachedAccount,
    children: cachedAccount.children.map((child) =>
      child.id === studentId ? { ...child, consent_status: "withdrawn" } : child,
    ),
  };
  discardInaccessibleData(account);
  queryClient.setQueryData([ACCOUNT_KEY], account);
}

async function fetchAccount(): Promise<Account> {
  const account = await getAccount();
  discardInaccessibleData(account);
  discardDeletedStudents(account);
  return account;
}

function getCachedAccount(): Account | undefined {
  return queryClient.getQueryData([ACCOUNT_KEY]);
}

/** If `account` has lost access to a child, resets each query that could concern that child. */
function discardInaccessibleData(account: Account): void {
  const cachedAccount = getCachedAccount();
  const previousIds = cachedAccount ? getConsentedChildIds(cachedAccount) : [];
  const childIds = getConsentedChildIds(account);
  if (previousIds.some((id) => !childIds.includes(id))) {
    void queryClient.resetQueries({
      predicate: ({ queryKey }) =>
        queryKey[0] !== ACCOUNT_KEY && !childIds.some((id) => queryKey.includes(id)),
    });
  }
}

/** After a deletion, resets the queries of hidden screens. The visible screen is refetched. */
function discardDeletedStudents(account: Account): void {
  const previousCount = getCachedAccount()?.deleted_student_count ?? 0;
  if (account.deleted_student_count !== previousCount) {
    void queryClient.resetQueries({ type: "inactive" });
  }
}
