import { waitFor } from "@testing-library/react-native";
import { once } from "node:events";
import { createServer } from "node:http";
import { Server } from "socket.io";

// Exceeds the delay after which the app reconnects.
const JOIN_TIMEOUT_MS = 30_000;

const httpServer = createServer();
const socketServer = new Server(httpServer, { serveClient: false });

// A join is not acknowledged, so only an emitted event causes a refetch during a test.
socketServer.on("connection", (socket) => socket.on("join", (room) => socket.join(room)));

export async function startSocketServer(): Promise<void> {
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
}

export function stopSocketServer(): Promise<void> {
  return socketServer.close();
}

export function getServerUrl(): string {
  return `http://127.0.0.1:${httpServer.address().port}`;
}

/** Emits `event` as soon as the app has joined `room`. */
export async function emitEvent(room: string, event: string): Promise<void> {
  await waitForJoin(room);
  socketServer.to(room).emit(event, {});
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
