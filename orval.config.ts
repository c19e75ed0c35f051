import { defineConfig } from "orval";

export default defineConfig({
  codetrail: {
    input: "server/openapi.yaml",
    output: {
      target: "src/services/generated/api.ts",
      mode: "split",
      client: "axios-functions",
      urlEncodeParameters: true,
      override: { mutator: { path: "src/services/httpClient.ts", name: "sendRequest" } },
    },
  },
});
