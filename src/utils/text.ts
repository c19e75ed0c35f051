export function formatNumber(value: number): string {
  return value.toLocaleString("en-US");
}

/** Returns, for example, "1 unit" or "2 units". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** `percent` is null when its denominator is zero. */
export function formatPercent(percent: number | null): string {
  return percent === null ? "—" : `${percent}%`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function getFirstName(name: string): string {
  return name.split(" ")[0] ?? name;
}

export function getInitials(name: string): string {
  const words = name.split(" ").slice(0, 2);
  return words
    .map(([firstLetter]) => firstLetter)
    .join("")
    .toUpperCase();
}
