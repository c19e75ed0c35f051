const expoConfig = require("eslint-config-expo/flat");
const lingui = require("eslint-plugin-lingui");
const { defineConfig, globalIgnores } = require("eslint/config");

const DEV_IMPORTS = { group: ["**/dev/**"], message: "Production code must not import dev/." };
const SERVICE_IMPORTS = {
  group: ["@/services/**"],
  allowTypeImports: true,
  message: "Screens and components access services through src/queries and src/hooks.",
};
const SCREEN_IMPORTS = {
  group: ["@/screens/**"],
  message: "Code that two screen directories share belongs in src/components or src/utils.",
};
const NAVIGATOR_IMPORTS = {
  group: ["@/navigation/*", "!@/navigation/types"],
  message: "The navigators import every screen, so this import would create a cycle.",
};
const NATIVE_IMPORTS = {
  group: [
    "expo-calendar",
    "expo-notifications",
    "react-native-passkeys",
    "@/adapters/*",
    "!@/adapters/AdaptersContext",
  ],
  allowTypeImports: true,
  message: "Expo Go lacks some native modules, so a device feature comes from useAdapters.",
};
const API_IMPORTS = {
  regex: "^@/services/generated/api$",
  message: "An API call belongs in its domain's module in src/queries.",
};

// Every other string counts as user-facing text, which must be in a Lingui macro.
const TECHNICAL_STRINGS = {
  ignore: [
    // An identifier in lower case, UPPER_CASE, PascalCase or Header-Case.
    "^(?![A-Z])\\S+$",
    "^[A-Z0-9_:-]+$",
    "^([A-Z][a-z]+-?){2,}$",
    // A Day.js format that is the same in every language.
    "^(YYYY-MM|HH:mm$)",
    "^Bearer",
    "^Codetrail$",
    // The keys of a Korean keyboard.
    "^[ㄱ-ㅣ ]+$",
    // SVG path data and transforms.
    "^(M[-\\d ]|translate\\()",
  ],
  // SVG attributes, and the name of a nested route.
  ignoreNames: ["d", "preserveAspectRatio", "transform", "screen"],
  ignoreFunctions: ["Error", "AxiosError", "*.navigate", "popToScreen", "replaceScreen"],
};

// Lingui's rule takes the word in `${count} units` or <Text>{count} units</Text> for an identifier.
const CHECKED_TEMPLATE =
  "TemplateLiteral:not(TaggedTemplateExpression > *, [callee.name=/^(t|msg|plural|.*Error)$/] *)";
const UNTRANSLATED_WORDS = [
  `${CHECKED_TEMPLATE} > TemplateElement[value.raw=/ [a-z]{2,}([ .,]|$)|^[a-z]{2,} /]`,
  "JSXText[value=/(^|\\s)[a-z]/]",
].map((selector) => ({ selector, message: "Put the whole text in a Lingui macro." }));

function restrictLayers(...layers) {
  return {
    group: layers.map((layer) => `@/${layer}/**`),
    message: "Imports must follow the direction screens, components, queries, hooks, services.",
  };
}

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
  globalIgnores(["server", "**/dist", "**/.expo", "src/*/generated", "e2e/test-results"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "no-nested-ternary": "error",
      "no-restricted-properties": [
        "error",
        ...["goBack", "popTo", "replace"].map((property) => ({
          object: "navigation",
          property,
          message: "It closes whichever screen is on top. Call useScreenExit.",
        })),
      ],
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: [
      "**/*.test.*",
      "src/navigation/{routes/**,*Navigator.tsx,tabs.tsx}",
      "src/testing/**",
      "src/theme/**",
    ],
    plugins: { lingui },
    rules: {
      "lingui/no-expression-in-message": "error",
      "lingui/no-single-variables-to-translate": "error",
      "lingui/no-unlocalized-strings": ["error", TECHNICAL_STRINGS],
      "lingui/t-call-in-function": "error",
      "no-restricted-syntax": ["error", ...UNTRANSLATED_WORDS],
    },
  },
  restrictImports(["index.ts", "src/**/*.{ts,tsx}"], []),
  restrictImports(
    ["src/{screens,components}/**/*.{ts,tsx}"],
    [NATIVE_IMPORTS, NAVIGATOR_IMPORTS, SCREEN_IMPORTS, SERVICE_IMPORTS],
  ),
  // knip --cycles ignores type imports, so this rule keeps the route types out of a cycle.
  restrictImports(
    ["src/navigation/types.ts"],
    [{ ...NAVIGATOR_IMPORTS, group: ["./**"] }, restrictLayers("screens", "components", "queries")],
  ),
  restrictImports(
    ["src/hooks/**/*.{ts,tsx}"],
    [NAVIGATOR_IMPORTS, API_IMPORTS, restrictLayers("screens", "components", "queries")],
  ),
  restrictImports(
    ["src/{adapters,drafts,services,state,theme,utils}/**/*.{ts,tsx}"],
    [restrictLayers("navigation", "screens", "components", "queries", "hooks")],
  ),
  // This adapter is a component, which shows the iOS picker in the app's sheet.
  restrictImports(
    ["src/adapters/DateTimePicker.tsx"],
    [restrictLayers("navigation", "screens", "queries")],
  ),
  restrictImports(
    ["src/queries/**/*.{ts,tsx}"],
    [NAVIGATOR_IMPORTS, restrictLayers("screens", "components")],
  ),
]);
