// Fails if an exported bundle contains development or test code, according to its source map.
const { readFileSync } = require("node:fs");

const APP_MODULE = "/src/App.tsx";
const FORBIDDEN_DIRECTORIES = ["/dev/", "/e2e/", "/src/testing/"];

function readJson(path) {
  return JSON.parse(readFileSync(path, "utf8"));
}

function isForbidden(source) {
  return FORBIDDEN_DIRECTORIES.some((directory) => source.startsWith(directory));
}

const { fileMetadata } = readJson("dist/metadata.json");
for (const platform of ["ios", "android"]) {
  const { sources } = readJson(`dist/${fileMetadata[platform].bundle}.map`);
  if (!sources.includes(APP_MODULE)) {
    throw new Error(`The ${platform} source map lacks ${APP_MODULE}, so its path format changed.`);
  }
  const forbiddenSources = sources.filter(isForbidden);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}.`);
  }
  console.log(`${platform}: none of ${sources.length} modules is development or test code.`);
}
