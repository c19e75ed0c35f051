const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const DEV_IMPORTS = { group: ["**/dev/**"], message: "Production code must not import dev/." };
const SERVICE_IMPORTS = {
  group: ["@/services/**"],
  allowTypeImports: true,
  message: "Screens and components access services through hooks.",
};
const UI_IMPORTS = {
  group: ["@/screens/**", "@/components/**"],
  message: "Imports must follow the direction screens, hooks, services.",
};
const SCREEN_IMPORTS = {
  group: ["@/screens/**"],
  message: "Code that two screen directories share belongs in src/components or src/utils.",
};
const HOOK_IMPORTS = { ...UI_IMPORTS, group: ["@/hooks/**"] };

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [DEV_IMPORTS, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "src/services/generated", "e2e/test-results"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "no-nested-ternary": "error",
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  restrictImports(["index.ts", "src/**/*.{ts,tsx}"], []),
  restrictImports(["src/{screens,components}/**/*.{ts,tsx}"], [SERVICE_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(["src/hooks/**/*.{ts,tsx}"], [UI_IMPORTS]),
  restrictImports(["src/{services,state,utils}/**/*.{ts,tsx}"], [UI_IMPORTS, HOOK_IMPORTS]),
]);
