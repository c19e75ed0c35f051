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
  const caller = { name: "metro", bundler: "jest", platform, engine: "hermes" };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/moduleMocks.ts"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
    // Like Metro, this runs the React Compiler on the app's code and not on packages.
    transform: {
      "/node_modules/.+\\.m?[jt]sx?$": [
        "babel-jest",
        { caller, configFile: require.resolve("./src/testing/packages.babel.config.js") },
      ],
      "\\.[jt]sx?$": ["babel-jest", { caller: { ...caller, supportsReactCompiler: true } }],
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
  maxWorkers: "100%",
  // A worker's heap grows by about 80 MB with each file that renders the app.
  workerIdleMemoryLimit: "1500MB",
  testTimeout: 180_000,
};
