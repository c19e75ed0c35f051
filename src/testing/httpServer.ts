import { once } from "node:events";
import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import { buffer } from "node:stream/consumers";

export interface RecordedRequest {
  pathParameters: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

interface Route {
  /** Matches a method and a path, such as "GET /me". Its named groups are the path parameters. */
  pattern: RegExp;
  /** `Response.error()` closes the connection. */
  getResponse: (request: RecordedRequest) => Response | Promise<Response>;
}

let server: Server;
let routes: Route[];

/** Starts a server without routes. Its port is new, so no earlier test's request can reach it. */
export async function startHttpServer(): Promise<Server> {
  routes = [];
  server = createServer({ keepAliveTimeout: 0 }, handleRequest);
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server;
}

export function stopHttpServer(): void {
  server.close().closeAllConnections();
}

export function getServerUrl(): string {
  return `http://127.0.0.1:${server.address().port}`;
}

/** `route` takes precedence over the earlier ones. */
export function addRoute(route: Route): void {
  routes.unshift(route);
}

export function findRoute(methodAndPath: string): Route | undefined {
  return routes.find(({ pattern }) => pattern.test(methodAndPath));
}

/** Returns a list to which the path of each later request is appended. */
export function recordRequestPaths(): string[] {
  const paths: string[] = [];
  server.on("request", (request) => paths.push(parseUrl(request).pathname));
  return paths;
}

async function handleRequest(request: IncomingMessage, output: ServerResponse): Promise<void> {
  // Reading fails if the app aborts the request.
  const content = await buffer(request).catch(() => null);
  const response = content === null ? Response.error() : await dispatchRequest(request, content);
  if (response.type === "error") {
    output.destroy();
    return;
  }
  output.writeHead(response.status, Object.fromEntries(response.headers));
  output.end(Buffer.from(await response.arrayBuffer()));
}

async function dispatchRequest(request: IncomingMessage, content: Buffer): Promise<Response> {
  const { pathname, searchParams } = parseUrl(request);
  const methodAndPath = `${request.method} ${pathname}`;
  const route = findRoute(methodAndPath);
  if (route === undefined) {
    const body = { code: "error", message: `No mock for ${methodAndPath}.`, fields: {} };
    return Response.json(body, { status: 501 });
  }
  return route.getResponse({
    pathParameters: { ...route.pattern.exec(methodAndPath).groups },
    query: Object.fromEntries(searchParams),
    headers: request.headers,
    body: await parseBody(content, request.headers["content-type"]),
  });
}

function parseUrl(request: IncomingMessage): URL {
  return new URL(`http://${request.headers.host}${request.url}`);
}

function parseBody(content: Buffer, contentType = ""): unknown {
  if (contentType.startsWith("multipart/form-data")) {
    return new Response(content, { headers: { "Content-Type": contentType } }).formData();
  }
  return contentType === "application/json" ? JSON.parse(content.toString()) : undefined;
}
