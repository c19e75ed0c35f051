import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { parse } from "yaml";

const OPENAPI_JSON_PATH = "node_modules/.cache/openapi.json";

/** Converts the OpenAPI file to JSON once, because parsing YAML in every test file is slow. */
export default function convertOpenApiFile(): void {
  const document = parse(readFileSync("server/openapi.yaml", "utf8"));
  mkdirSync(dirname(OPENAPI_JSON_PATH), { recursive: true });
  writeFileSync(OPENAPI_JSON_PATH, JSON.stringify(document));
  process.env.OPENAPI_JSON_PATH = OPENAPI_JSON_PATH;
}
