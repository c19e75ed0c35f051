import { waitFor } from "@testing-library/react-native";
import { once } from "node:events";
import type { Server as HttpServer } from "node:http";
import { Server } from "socket.io";

import { findRoute } from "./httpServer";

// Exceeds the delay after which the app reconnects.
const JOIN_TIMEOUT_MS = 30_000;

let socketServer: Server;

export function attachSocketServer(httpServer: HttpServer): void {
  socketServer = new Server(httpServer, {
    serveClient: false,
    // A route that matches every request, such as an outage or a proxy, also blocks a handshake.
    allowRequest: (_request, callback) => callback(null, !findRoute("GET /socket.io/")),
  });
  socketServer.on("connection", (socket) => {
    // A join is not acknowledged, so only an event or an outage causes a refetch during a test.
    socket.on("join", (room, acknowledgeJoin) => {
      socket.data.acknowledgeJoin = acknowledgeJoin;
      socket.join(room);
    });
    socket.on("reserve_refetch", (acknowledgeReservation) => acknowledgeReservation());
  });
}

/** Emits `event` as soon as the app has joined `room`. */
export async function emitEvent(room: string, event: string, payload = {}): Promise<void> {
  await waitForJoin(room);
  socketServer.to(room).emit(event, payload);
}

/** Acknowledges the app's join of `room`, and waits until the app asks when to refetch. */
export async function acknowledgeJoin(room: string): Promise<void> {
  await waitForJoin(room);
  const [socket] = await socketServer.in(room).fetchSockets();
  socket.data.acknowledgeJoin(true);
  await once(socket, "reserve_refetch");
}

/** Disconnects the app as soon as it has joined `room`. */
export async function disconnectSocket(room: string): Promise<void> {
  await waitForJoin(room);
  socketServer.in(room).disconnectSockets();
}

function waitForJoin(room: string): Promise<void> {
  const { rooms } = socketServer.sockets.adapter;
  return waitFor(() => expect(rooms.has(room)).toBe(true), { timeout: JOIN_TIMEOUT_MS });
}
