// How often a visible query is refetched without an event.
import type { QueryState } from "@tanstack/react-query";

import { useConnectionStore } from "@/state/connectionStore";

import type { Home } from "./generated/api.schemas";

// Every change of the account has an event, so the interval only covers a lost one.
export const ACCOUNT_REFETCH_INTERVAL_MS = 5 * 60_000;
// No event marks the start of a lesson or the end of its grace period.
export const TODAY_REFETCH_INTERVAL_MS = 20_000;
const POLLING_INTERVAL_MS = 60_000;
// With the jitter, below the age at which `useLastKnownTime` no longer treats data as live.
export const CONNECTED_INTERVAL_MS = 3 * 60_000;
// An outage or the start of a lesson would otherwise make many apps refetch at the same moment.
const JITTER_MS = Math.random() * 60_000;

/** While the socket delivers events, a refetch only covers a lost one. */
export function getRefetchInterval({ state }: { state: QueryState }): number {
  const isLive = useConnectionStore.getState().isSocketConnected && state.status === "success";
  return (isLive ? CONNECTED_INTERVAL_MS : POLLING_INTERVAL_MS) + JITTER_MS;
}

/** Home is also refetched after a lesson starts or ends, which no event marks. */
export function getHomeRefetchInterval({ state }: { state: QueryState<Home> }): number {
  const phaseChangeTime = state.data ? getNextPhaseChangeTime(state.data) : Infinity;
  const delayMs = phaseChangeTime + JITTER_MS - state.dataUpdatedAt;
  return Math.min(getRefetchInterval({ state }), Math.max(delayMs, POLLING_INTERVAL_MS));
}

function getNextPhaseChangeTime(home: Home): number {
  const { today, next_lesson: nextLesson } = home.current_status;
  return Math.min(
    today?.phase === "upcoming" ? Date.parse(today.starts_at) : Infinity,
    today?.phase === "running" ? Date.parse(today.ends_at) : Infinity,
    nextLesson ? Date.parse(nextLesson.starts_at) : Infinity,
  );
}
