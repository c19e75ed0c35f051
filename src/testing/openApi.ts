import { readFileSync } from "node:fs";
import { z } from "zod";

const document = JSON.parse(readFileSync(process.env.OPENAPI_JSON_PATH, "utf8"));

const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({ ...operation, method, path })),
);

const validators: Record<string, z.ZodType> = {};

/** Returns the route and the success response of the generated client's function `name`. */
export function findOperation(name: string) {
  const operationId = name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const operation = operations.find((candidate) => candidate.operationId === operationId);
  if (operation === undefined) {
    throw new Error(`server/openapi.yaml has no operationId "${operationId}".`);
  }
  const status = Object.keys(operation.responses).find((key) => key.startsWith("2"));
  return {
    method: operation.method,
    path: operation.path,
    status: Number(status),
    bodySchema: operation.responses[status].content?.["application/json"]?.schema,
  };
}

/** Describes how `body` differs from the response schema of `name`. Returns null if it conforms. */
export function findSchemaMismatch(name: string, body: unknown): string | null {
  validators[name] ??= createValidator(findOperation(name).bodySchema);
  const { error } = validators[name].safeParse(body);
  return error === undefined ? null : z.prettifyError(error);
}

function createValidator(bodySchema: object | undefined): z.ZodType {
  if (bodySchema === undefined) {
    return z.undefined();
  }
  const definitions = document.components.schemas;
  return z.fromJSONSchema({ ...bodySchema, definitions }, { defaultTarget: "openapi-3.0" });
}
