import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { parse } from "yaml";

const OPENAPI_JSON_PATH = "node_modules/.cache/openapi.json";

/** Converts the OpenAPI file to JSON for Zod once, because parsing YAML in every test file is slow. */
export default function convertOpenApiFile(): void {
  const document = parse(readFileSync("server/openapi.yaml", "utf8"));
  mkdirSync(dirname(OPENAPI_JSON_PATH), { recursive: true });
  writeFileSync(OPENAPI_JSON_PATH, JSON.stringify(document, adaptKeyword));
  process.env.OPENAPI_JSON_PATH = OPENAPI_JSON_PATH;
}

function adaptKeyword(keyword: string, value) {
  // Zod resolves references only below `definitions`.
  if (keyword === "$ref") {
    return value.replace("#/components/schemas/", "#/definitions/");
  }
  // Tests use readable ids, which the app treats as opaque strings.
  if (keyword === "format" && value === "uuid") {
    return undefined;
  }
  // The server sends no field that its schema does not declare.
  if (value?.type === "object" && value.properties !== undefined) {
    return { additionalProperties: false, ...value };
  }
  return value;
}
