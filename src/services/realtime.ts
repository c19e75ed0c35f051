import { io } from "socket.io-client";

import { setSocketConnected, useConnectionStore } from "@/state/connectionStore";

import { discardDeletedRecord } from "./deletedRecords";
import { eventPayloadSchema, isQueryConcerned } from "./eventTopics";
import { httpClient } from "./httpClient";
import { queryClient } from "./queryClient";
import { cancelScheduledRefetch, scheduleRefetch } from "./refetchScheduler";
import { probeServer } from "./serverProbe";

const REFUSED_RECONNECT_DELAY_MS = 5_000;

interface RealtimeOptions {
  token: string;
  rooms: string[];
  isParent: boolean;
}

/** Joins `rooms` and refetches after events and reconnections. Returns a cleanup function. */
export function connectRealtime({ token, rooms, isParent }: RealtimeOptions): () => void {
  const socket = io(httpClient.defaults.baseURL, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
  });
  // The value is constant, so that the events of one broadcast share one refetch.
  const windowFraction = Math.random();
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;

  function handleEvent(name: string, data: unknown) {
    const event = { name, payload: eventPayloadSchema.catch({}).parse(data) };
    if (event.payload.deleted_id !== undefined) {
      discardDeletedRecord(event.payload.deleted_id);
    }
    const visibleQueries = queryClient.getQueryCache().findAll({ type: "active" });
    const visibleKeys = visibleQueries.map((query) => query.queryKey);
    scheduleRefetch(
      { predicate: ({ queryKey }) => isQueryConcerned(queryKey, event, { isParent, visibleKeys }) },
      windowFraction * (event.payload.refetch_window_ms ?? 0),
    );
  }

  // The server delays its acknowledgement while many apps reconnect or it is busy.
  function reserveRefetch() {
    socket.emit("reserve_refetch", () => scheduleRefetch({ type: "active" }));
  }

  // Socket.IO does not reconnect by itself after the server refuses or ends the connection.
  function scheduleReconnect() {
    if (!socket.active) {
      scheduleRefetch({ type: "active" });
      reconnectTimeout = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS);
    }
  }

  socket.onAny(handleEvent);
  socket.on("connect", () => {
    setSocketConnected(true);
    if (useConnectionStore.getState().needsRefetch) {
      void probeServer();
    }
    // Refetch after the acknowledgement, so that no change falls between the fetch and the join.
    rooms.forEach((room) => socket.emit("join", room, reserveRefetch));
  });
  socket.on("connect_error", scheduleReconnect);
  socket.on("disconnect", () => {
    setSocketConnected(false);
    scheduleReconnect();
    void probeServer();
  });
  // The socket can stay connected during an outage in which requests fail.
  const unsubscribeFromStore = useConnectionStore.subscribe((state, previousState) => {
    if (previousState.needsRefetch && !state.needsRefetch && socket.connected) {
      reserveRefetch();
    }
  });

  return () => {
    unsubscribeFromStore();
    socket.off("disconnect");
    socket.disconnect();
    setSocketConnected(false);
    cancelScheduledRefetch();
    clearTimeout(reconnectTimeout);
  };
}
