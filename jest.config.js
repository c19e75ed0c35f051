const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "gifted-charts-core",
  "msw",
  "@mswjs",
  "@open-draft",
  "rettime",
  "until-async",
];

function createProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/moduleMocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { caller }],
      "\\.mjs$": ["babel-jest", { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
    // require.resolve selects the Node builds, which the React Native export conditions exclude.
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^axios$": require.resolve("axios"),
      "^msw/node$": require.resolve("msw/node"),
      "^yaml$": require.resolve("yaml"),
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  globalSetup: "<rootDir>/src/testing/globalSetup.ts",
  testTimeout: 180_000,
};
