import { defineConfig } from "@lingui/cli";
import { formatter } from "@lingui/format-po";

import languageNames from "./src/i18n/languageNames.json";

export default defineConfig({
  sourceLocale: "en",
  locales: Object.keys(languageNames),
  catalogs: [
    {
      path: "src/i18n/catalogs/{locale}",
      include: ["src"],
      exclude: ["**/*.test.*", "**/*.d.ts", "**/generated/**", "src/testing/**"],
    },
  ],
  catalogsMergePath: "src/i18n/generated/{locale}",
  compileNamespace: "ts",
  // Line numbers would change the catalogs with every edit of a screen.
  format: formatter({ lineNumbers: false }),
});
