const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "gifted-charts-core",
];

function createProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform, engine: "hermes" };
  const configFile = require.resolve("./src/testing/babel.config.js");
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    resolver: "<rootDir>/src/testing/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/moduleMocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    // Like Metro, this runs the React Compiler on the app's code and not on packages.
    transform: {
      "/node_modules/.+\\.m?[jt]sx?$": ["babel-jest", { configFile, caller }],
      "\\.[jt]sx?$": [
        "babel-jest",
        { configFile, caller: { ...caller, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
    // require.resolve selects the Node build, which the React Native export conditions exclude.
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^axios$": require.resolve("axios"),
    },
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  globalSetup: "<rootDir>/src/testing/globalSetup.ts",
  maxWorkers: "100%",
  // A worker's heap grows by about 80 MB with each file that renders the app.
  workerIdleMemoryLimit: "1500MB",
  testTimeout: 180_000,
};
