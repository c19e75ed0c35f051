import { createContext, use } from "react";

import type { Academy, Account, Child } from "@/services/generated/api.schemas";
import { useSessionStore } from "@/state/sessionStore";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (account === null) {
    throw new Error("useAccount requires an AccountContext provider.");
  }
  return account;
}

export function useIsAdmin(): boolean {
  return useAccount().role === "admin";
}

export function useAcademy(): Academy {
  return getAcademy(useAccount());
}

export function getAcademy(account: Account): Academy {
  if (account.academy === null) {
    throw new Error(`Account ${account.id} has no academy.`);
  }
  return account.academy;
}

/** Returns undefined if the parent has no linked child. */
export function useSelectedChild(): Child | undefined {
  const { children } = useAccount();
  const selectedChildId = useSessionStore((state) => state.selectedChildId);
  return children.find((child) => child.id === selectedChildId) ?? children[0];
}
