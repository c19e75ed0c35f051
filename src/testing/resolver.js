const resolvePath = require(require("@react-native/jest-preset").resolver);

const resolvedPaths = new Map();

/** Caches the resolution of absolute paths, which Jest repeats for every import of `@/`. */
module.exports = function resolvePathOnce(path, options) {
  if (!path.startsWith(options.rootDir)) {
    return resolvePath(path, options);
  }
  const key = `${path} ${options.extensions}`;
  if (!resolvedPaths.has(key)) {
    resolvedPaths.set(key, resolvePath(path, options));
  }
  return resolvedPaths.get(key);
};
