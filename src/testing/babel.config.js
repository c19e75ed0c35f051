const appConfig = require("../../babel.config");

module.exports = {
  overrides: [
    { exclude: /\/node_modules\//, ...appConfig },
    // Jest evaluates every imported module again for each test file. With lazy imports, it
    // evaluates only those that the file uses. The app's other layers have import side effects.
    {
      include: [/\/node_modules\//, /\/src\/(screens|components)\//],
      presets: [["babel-preset-expo", { lazyImports: () => true }]],
    },
  ],
};
