// The tests import the app's HTTP client, and Playwright does not compile Lingui's macros.
// tsconfig.json maps them to this module, so the client's error messages stay in English.

/** @public */
export const t = String.raw;
