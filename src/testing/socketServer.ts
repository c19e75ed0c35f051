import { waitFor } from "@testing-library/react-native";
import { once } from "node:events";
import { createServer } from "node:http";
import { Server } from "socket.io";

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
  await waitFor(() => expect(socketServer.sockets.adapter.rooms.has(room)).toBe(true));
  socketServer.to(room).emit(event, {});
}
