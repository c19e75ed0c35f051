import { t } from "@lingui/core/macro";
import { find } from "linkifyjs";
import { z } from "zod";

import { createTextSchema } from "./schemas";

// A bare name is not a link, because file names such as main.py end in a top-level domain.
const LINK_PREFIX = /^(https?:\/\/|www\.)/i;
const MAX_URL_LENGTH = 2000;
const SCHEME = /^[a-z]+:/i;

const httpUrlSchema = z.url({ protocol: /^https?$/, hostname: /\./ });

/** A typed web link, or an empty string. A link without a scheme gets "https://". */
export const optionalLinkSchema = createTextSchema(MAX_URL_LENGTH)
  .overwrite((text) => (text === "" || SCHEME.test(text) ? text : `https://${text}`))
  .refine((url) => url === "" || httpUrlSchema.safeParse(url).success, {
    error: () => t`Enter a web link, such as example.com/loops.`,
  });

interface TextPart {
  text: string;
  /** Defined if `text` is a link. */
  url?: string;
}

/** Splits `text` into its web links and the plain text around them. */
export function splitLinks(text: string): TextPart[] {
  const links = find(text, "url", { defaultProtocol: "https" });
  const parts: TextPart[] = [];
  let startIndex = 0;
  for (const link of links.filter(({ value }) => LINK_PREFIX.test(value))) {
    parts.push({ text: text.slice(startIndex, link.start) }, { text: link.value, url: link.href });
    startIndex = link.end;
  }
  return [...parts, { text: text.slice(startIndex) }];
}
