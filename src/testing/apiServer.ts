import type * as api from "@/services/generated/api";
import type { ErrorBody } from "@/services/generated/api.schemas";

import { addRoute, type RecordedRequest } from "./httpServer";
import { findOperation, findSchemaMismatch } from "./openApi";

type OperationName = keyof typeof api;
type Reply<Name extends OperationName> = Awaited<ReturnType<(typeof api)[Name]>> | Response;

/** Sets the reply to an operation of the generated client. Returns the requests that it receives. */
export function mockOperation<Name extends OperationName>(
  name: Name,
  reply?: Reply<Name> | ((request: RecordedRequest) => Reply<Name> | Promise<Reply<Name>>),
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  const { method, path } = findOperation(name);
  addRoute({
    pattern: new RegExp(`^${method.toUpperCase()} ${path.replace(/{(\w+)}/g, "(?<$1>[^/]+)")}$`),
    async getResponse(request) {
      requests.push(request);
      const result = typeof reply === "function" ? await reply(request) : reply;
      return result instanceof Response ? result.clone() : buildSuccessResponse(name, result);
    },
  });
  return requests;
}

/** Returns a reply for `mockOperation` that stays pending until `resolveReply` is called. */
export function createDeferredReply() {
  let resolveReply;
  const promise = new Promise((resolve) => (resolveReply = resolve));
  return { getReply: () => promise, resolveReply };
}

export function buildErrorResponse(status: number, body: Partial<ErrorBody> = {}): Response {
  return Response.json({ code: "error", message: "Failed.", fields: {}, ...body }, { status });
}

/** Returns the HTML page of a proxy or a captive portal. */
export function buildProxyResponse(status: number): Response {
  return new Response("<h1>Proxy page</h1>", { status, headers: { "Content-Type": "text/html" } });
}

/** Makes a proxy respond to every request in place of the API. */
export function mockProxyResponse(status: number): void {
  addRoute({ pattern: /.*/, getResponse: () => buildProxyResponse(status) });
}

export function disconnectApiServer(): void {
  addRoute({ pattern: /.*/, getResponse: () => Response.error() });
}

function buildSuccessResponse(name: OperationName, body: unknown): Response {
  const mismatch = findSchemaMismatch(name, body);
  if (mismatch !== null) {
    // A logged error fails the test.
    console.error(`The mocked reply to ${name} does not match server/openapi.yaml:\n${mismatch}`);
  }
  const { status } = findOperation(name);
  return body === undefined ? new Response(null, { status }) : Response.json(body, { status });
}
