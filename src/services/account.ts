import { queryOptions } from "@tanstack/react-query";

import {
  canReadConversations,
  countDeletedPeople,
  getConsentedChildIds,
  getPhotoConsentedChildIds,
} from "@/utils/accounts";

import { getAccount } from "./generated/api";
import type { Account, Child } from "./generated/api.schemas";
import { discardAllPictures } from "./pictures";
import { queryClient } from "./queryClient";
import { saveQueries } from "./queryPersistence";

const ACCOUNT_KEY = "account";

export const accountQueryOptions = queryOptions({ queryKey: [ACCOUNT_KEY], queryFn: fetchAccount });

/** Applies a saved write to the cached and stored account, because the refetch can fail. */
export async function updateCachedAccount(
  getChanges: (account: Account) => Partial<Account>,
): Promise<void> {
  // The response to a running request can predate the write.
  await queryClient.cancelQueries({ queryKey: [ACCOUNT_KEY] });
  const cachedAccount = getCachedAccount();
  if (cachedAccount === undefined) {
    return;
  }
  const account = { ...cachedAccount, ...getChanges(cachedAccount) };
  await discardInaccessibleData(account);
  queryClient.setQueryData([ACCOUNT_KEY], account);
  await saveQueries();
}

export function updateCachedChild(childId: string, changes: Partial<Child>): Promise<void> {
  return updateCachedAccount(({ children }) => ({
    children: children.map((child) => (child.id === childId ? { ...child, ...changes } : child)),
  }));
}

/** Copies a count from another response into the cached account, which saves its refetch. */
export function setUnreadCount(
  countsName: "unread_feedback_counts" | "unread_message_counts",
  childId: string,
  count: number,
): void {
  const account = getCachedAccount();
  if (account?.role === "parent" && (account[countsName][childId] ?? 0) !== count) {
    const counts = { ...account[countsName], [childId]: count };
    queryClient.setQueryData([ACCOUNT_KEY], { ...account, [countsName]: counts });
  }
}

async function fetchAccount(): Promise<Account> {
  const account = await getAccount();
  await discardInaccessibleData(account);
  return account;
}

function getCachedAccount(): Account | undefined {
  return queryClient.getQueryData([ACCOUNT_KEY]);
}

/** Removes the data from storage too, before any screen shows that access to it has ended. */
async function discardInaccessibleData(account: Account): Promise<void> {
  await discardUnconsentedChildren(account);
  await discardUnconsentedPictures(account);
  await discardUnreadableConversations(account);
  await discardDeletedPeople(account);
}

/** If `account` has lost access to a child, resets each query that could concern that child. */
async function discardUnconsentedChildren(account: Account): Promise<void> {
  const cachedAccount = getCachedAccount();
  const previousIds = cachedAccount ? getConsentedChildIds(cachedAccount) : [];
  const childIds = getConsentedChildIds(account);
  if (previousIds.some((id) => !childIds.includes(id))) {
    void queryClient.resetQueries({
      predicate: ({ queryKey }) =>
        queryKey[0] !== ACCOUNT_KEY && !childIds.some((id) => queryKey.includes(id)),
    });
    await saveQueries();
  }
}

/** If `account` has lost access to a child's photos, discards them and that child's queries. */
async function discardUnconsentedPictures(account: Account): Promise<void> {
  const cachedAccount = getCachedAccount();
  const previousIds = cachedAccount ? getPhotoConsentedChildIds(cachedAccount) : [];
  const lostIds = previousIds.filter((id) => !getPhotoConsentedChildIds(account).includes(id));
  if (lostIds.length > 0) {
    void queryClient.resetQueries({
      predicate: ({ queryKey }) => lostIds.some((id) => queryKey.includes(id)),
    });
    // A stored picture does not record its child.
    await discardAllPictures();
  }
}

/** If staff have lost a student or the admin role, resets those conversations and their list. */
async function discardUnreadableConversations(account: Account): Promise<void> {
  const { role, taught_student_ids: previousIds } = getCachedAccount() ?? account;
  if (role !== account.role || previousIds.some((id) => !canReadConversations(account, id))) {
    void queryClient.resetQueries({ queryKey: ["parent-requests"] });
    void queryClient.resetQueries({
      queryKey: ["conversation"],
      predicate: ({ queryKey }) => !canReadConversations(account, String(queryKey[1])),
    });
    await saveQueries();
  }
}

/** After a deletion, resets the queries of hidden screens. The visible screen is refetched. */
async function discardDeletedPeople(account: Account): Promise<void> {
  const cachedAccount = getCachedAccount();
  const previousCount = cachedAccount ? countDeletedPeople(cachedAccount) : 0;
  if (countDeletedPeople(account) !== previousCount) {
    void queryClient.resetQueries({ type: "inactive" });
    await saveQueries();
  }
}
