import { find } from "linkifyjs";

// A bare name is not a link, because file names such as main.py end in a top-level domain.
const LINK_PREFIX = /^(https?:\/\/|www\.)/i;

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
