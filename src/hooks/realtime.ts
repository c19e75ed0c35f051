import { useEffect } from "react";

import { connectRealtime } from "@/services/realtime";
import { useSessionStore } from "@/state/sessionStore";
import { getConsentedChildIds } from "@/utils/accounts";

import { useAccount } from "./account";

export function useRealtimeConnection(): void {
  const account = useAccount();
  const token = useSessionStore((state) => state.token);
  const isParent = account.role === "parent";
  const studentRooms = getConsentedChildIds(account).map((id) => `student:${id}`);
  // A string compares by value, so a refetch of the account does not reconnect.
  const roomList = [`user:${account.id}`, ...studentRooms].join(",");

  useEffect(() => {
    if (token !== null) {
      return connectRealtime({ token, rooms: roomList.split(","), isParent });
    }
  }, [token, roomList, isParent]);
}
