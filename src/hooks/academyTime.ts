import { useSyncExternalStore } from "react";

import { useIsOffline } from "@/state/connectionStore";
import {
  convertToAcademyTime,
  countDaysBetween,
  formatIsoDate,
  getUtcOffsetMinutes,
} from "@/utils/dates";

import { useAccount } from "./account";

// A visible screen is refetched more often, so older data means that its refetches fail.
const MAX_LIVE_AGE_MS = 5 * 60_000;
const CLOCK_INTERVAL_MS = 30_000;

export function useAcademyUtcOffset(): number {
  return getUtcOffsetMinutes(useAccount().server_time);
}

/** Returns the current date in the academy's time zone as "YYYY-MM-DD". */
export function useToday(): string {
  const utcOffset = useAcademyUtcOffset();
  return useSyncExternalStore(subscribeToClock, () => getCurrentDate(utcOffset));
}

/** Returns the number of midnights since `updatedAt`, which is in epoch milliseconds. */
export function useElapsedDayCount(updatedAt: number): number {
  const updateTime = convertToAcademyTime(updatedAt, useAcademyUtcOffset());
  return Math.max(0, countDaysBetween(formatIsoDate(updateTime), useToday()));
}

/**
 * Returns the academy's time at `updatedAt` if data of that time may no longer be true, because
 * the app is offline, the data is older than MAX_LIVE_AGE_MS or the day has changed. Returns null
 * while the data is live.
 */
export function useLastKnownTime(updatedAt: number): string | null {
  const isOffline = useIsOffline();
  const elapsedDayCount = useElapsedDayCount(updatedAt);
  const utcOffset = useAcademyUtcOffset();
  const isExpired = useSyncExternalStore(
    subscribeToClock,
    () => Date.now() - updatedAt > MAX_LIVE_AGE_MS,
  );
  const isStale = isOffline || isExpired || elapsedDayCount > 0;
  return isStale ? convertToAcademyTime(updatedAt, utcOffset) : null;
}

function getCurrentDate(utcOffsetMinutes: number): string {
  return formatIsoDate(convertToAcademyTime(Date.now(), utcOffsetMinutes));
}

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, CLOCK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
