import { useSyncExternalStore } from "react";

import { convertToAcademyTime, formatIsoDate, getUtcOffsetMinutes } from "@/utils/dates";

import { useAccount } from "./account";

const CLOCK_INTERVAL_MS = 30_000;

export function useAcademyUtcOffset(): number {
  return getUtcOffsetMinutes(useAccount().server_time);
}

/** Returns the current date in the academy's time zone as "YYYY-MM-DD". */
export function useToday(): string {
  const utcOffset = useAcademyUtcOffset();
  return useSyncExternalStore(subscribeToClock, () => getCurrentDate(utcOffset));
}

function getCurrentDate(utcOffsetMinutes: number): string {
  return formatIsoDate(convertToAcademyTime(Date.now(), utcOffsetMinutes));
}

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
