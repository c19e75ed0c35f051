// Jest evaluates every imported module again for each test file. With lazy imports, a package
// evaluates only the modules that the file uses. The app's own imports stay eager, as on a phone.
module.exports = {
  presets: [["babel-preset-expo", { lazyImports: () => true }]],
};
