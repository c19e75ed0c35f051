import { http, HttpResponse, passthrough } from "msw";
import { setupServer } from "msw/node";

import type * as api from "@/services/generated/api";
import type { ErrorBody } from "@/services/generated/api.schemas";

import { findOperation, findSchemaMismatch } from "./openApi";
import { getServerUrl } from "./socketServer";

type OperationName = keyof typeof api;
type Reply<Name extends OperationName> = Awaited<ReturnType<(typeof api)[Name]>> | Response;

interface RecordedRequest {
  pathParameters: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
}

/** An in-memory server whose routes come from the OpenAPI file. */
export const apiServer = setupServer(
  http.all("*/socket.io/*", passthrough),
  http.all("*", ({ request }) =>
    buildErrorResponse(501, { message: `No mock for ${request.method} ${request.url}.` }),
  ),
);

/** Sets the reply to an operation of the generated client. Returns the requests that it receives. */
export function mockOperation<Name extends OperationName>(
  name: Name,
  reply?: Reply<Name> | ((request: RecordedRequest) => Reply<Name> | Promise<Reply<Name>>),
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  const { method, path } = findOperation(name);
  const handler = http[method](
    getServerUrl() + path.replace(/{(\w+)}/g, ":$1"),
    async ({ request, params }) => {
      const recordedRequest = {
        pathParameters: params,
        query: Object.fromEntries(new URL(request.url).searchParams),
        headers: Object.fromEntries(request.headers),
        body: await readBody(request),
      };
      requests.push(recordedRequest);
      const result = typeof reply === "function" ? await reply(recordedRequest) : reply;
      return result instanceof Response ? result.clone() : buildSuccessResponse(name, result);
    },
  );
  apiServer.use(handler);
  return requests;
}

/** Returns a reply for `mockOperation` that stays pending until `resolveReply` is called. */
export function createDeferredReply() {
  let resolveReply;
  const promise = new Promise((resolve) => (resolveReply = resolve));
  return { getReply: () => promise, resolveReply };
}

export function buildErrorResponse(status: number, body: Partial<ErrorBody> = {}): Response {
  return HttpResponse.json({ code: "error", message: "Failed.", fields: {}, ...body }, { status });
}

/** Returns the HTML page of a proxy or a captive portal. */
export function buildProxyResponse(status: number): Response {
  return HttpResponse.html("<h1>Proxy page</h1>", { status });
}

/** Makes a proxy respond to every request in place of the API. */
export function mockProxyResponse(status: number): void {
  apiServer.use(http.all("*", () => buildProxyResponse(status)));
}

export function disconnectApiServer(): void {
  apiServer.use(http.all("*", () => HttpResponse.error()));
}

async function readBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get("Content-Type");
  if (contentType?.startsWith("multipart/form-data")) {
    return request.formData();
  }
  return contentType === "application/json" ? request.json() : undefined;
}

function buildSuccessResponse(name: OperationName, body: unknown): Response {
  const mismatch = findSchemaMismatch(name, body);
  if (mismatch !== null) {
    // A logged error fails the test, whereas msw would convert an exception to a response.
    console.error(`The mocked reply to ${name} does not match server/openapi.yaml:\n${mismatch}`);
  }
  const { status } = findOperation(name);
  return body === undefined
    ? new HttpResponse(null, { status })
    : HttpResponse.json(body, { status });
}
