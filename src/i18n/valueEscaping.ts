// Lingui 5 decodes "\x41" and "\u0041" in a finished message, and so in the users' text within it.
// Lingui 6.13 decodes only the catalog's text, but needs Node 22.
import { i18n, type MessageDescriptor } from "@lingui/core";

const translateMessage = i18n._.bind(i18n);

// Every `t` and `plural` macro compiles to this call.
i18n._ = (message: MessageDescriptor | string) =>
  typeof message === "string" ? translateMessage(message) : translateMessage(escapeValues(message));

/** Replaces each backslash in a value with "\x5c", which Lingui decodes to a backslash. */
function escapeValues(message: MessageDescriptor): MessageDescriptor {
  const entries = Object.entries(message.values ?? {}).map(([name, value]) => [
    name,
    typeof value === "string" ? value.replaceAll("\\", "\\x5c") : value,
  ]);
  return { ...message, values: Object.fromEntries(entries) };
}
