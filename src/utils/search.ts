const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns whether `text` contains each word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

function normalizeSearchText(text: string): string {
  // The iOS keyboard types a curly apostrophe.
  return text.normalize("NFKD").replace(COMBINING_MARKS, "").replaceAll("’", "'").toLowerCase();
}
