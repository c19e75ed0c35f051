import { apiServer } from "./apiServer";

/** Returns a list to which the path of each later request to the API is appended. */
export function recordRequestPaths(): string[] {
  const paths: string[] = [];
  apiServer.events.removeAllListeners("request:start");
  apiServer.events.on("request:start", ({ request }) => {
    const { pathname } = new URL(request.url);
    if (pathname !== "/socket.io/") {
      paths.push(pathname);
    }
  });
  return paths;
}
