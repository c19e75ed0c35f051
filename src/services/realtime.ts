import { io } from "socket.io-client";

import { probeServer } from "./connectivity";
import { httpClient } from "./httpClient";
import { invalidateAllQueries } from "./queryClient";

// One write can emit many events; those within this interval cause one refetch.
const REFETCH_DELAY_MS = 100;
const REFUSED_RECONNECT_DELAY_MS = 5_000;

/** Joins `rooms` and refetches after every event and reconnection. Returns a cleanup function. */
export function connectRealtime(token: string, rooms: string[]): () => void {
  const socket = io(httpClient.defaults.baseURL, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
  });
  let refetchTimeout: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleRefetch() {
    refetchTimeout ??= setTimeout(() => {
      refetchTimeout = undefined;
      void invalidateAllQueries();
    }, REFETCH_DELAY_MS);
  }

  // Socket.IO does not reconnect by itself after the server refuses or ends the connection.
  function scheduleReconnect() {
    if (!socket.active) {
      scheduleRefetch();
      reconnectTimeout = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS);
    }
  }

  socket.onAny(scheduleRefetch);
  socket.on("connect", () => {
    // Refetch after the acknowledgement, so that no change falls between the fetch and the join.
    rooms.forEach((room) => socket.emit("join", room, scheduleRefetch));
  });
  socket.on("connect_error", scheduleReconnect);
  socket.on("disconnect", scheduleReconnect);
  socket.on("disconnect", probeServer);

  return () => {
    socket.off("disconnect");
    socket.disconnect();
    clearTimeout(refetchTimeout);
    clearTimeout(reconnectTimeout);
  };
}
