import { readFileSync } from "node:fs";
import { parse } from "yaml";

/** Parses the OpenAPI file once, and passes its routes to every test file in API_ROUTES. */
export default function loadApiRoutes(): void {
  const { paths } = parse(readFileSync("server/openapi.yaml", "utf8"));
  const routesByOperationId = {};
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { operationId }] of Object.entries(operations)) {
      routesByOperationId[operationId] = { method, path };
    }
  }
  process.env.API_ROUTES = JSON.stringify(routesByOperationId);
}
