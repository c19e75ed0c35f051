import { t } from "@lingui/core/macro";

import { ApiError } from "./apiError";

/** Returns the user-facing text of `error`. The API sends its own in the request's language. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t`Something went wrong. Please try again.`;
  }
  switch (error.code) {
    case "unreachable":
      return t`We can’t reach Codetrail. Check your connection and try again.`;
    case "proxy_size_limit":
      return t`This is too large to send.`;
    default:
      return Object.values(error.fields)[0] ?? error.message;
  }
}
