import { i18n } from "@lingui/core";
import { plural, t } from "@lingui/core/macro";

const NO_BREAK_SPACE = "\u00A0";
const LEADING_NUMBER = /^\d+ /;
const HANGUL_NAME = /^[가-힣 ]+$/;
// Such as the birth year with which the server distinguishes namesakes.
const TRAILING_REMARK = / \(.*\)$/;

type OptionalText = string | null | undefined | false;

export function formatNumber(value: number): string {
  return i18n.number(value);
}

export function formatClassNames(classNames: string[]): string {
  if (classNames.length > 1) {
    return plural({ classCount: classNames.length }, { one: "# class", other: "# classes" });
  }
  return classNames[0] ?? t`No class`;
}

/** `percent` is null when its denominator is zero. */
export function formatPercent(percent: number | null): string {
  return percent === null ? "—" : `${percent}%`;
}

/** Returns, for example, "Mina, Leo and Ava". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  const firstItems = items.slice(0, -1).join(", ");
  const lastItem = items.at(-1) ?? "";
  return items.length < 2 ? lastItem : t`${firstItems} and ${lastItem}`;
}

/** Joins the parts that are present with a middle dot. A part such as "20 min" does not wrap. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts
    .map((part) => part && part.replace(LEADING_NUMBER, preventLineBreaks))
    .filter(Boolean)
    .join(" · ");
}

/** Puts each part that is present on a line of its own. */
export function joinLines(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join("\n");
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", NO_BREAK_SPACE);
}

/** Siblings share the first syllable of a Hangul name, so it is shortened to its last two. */
export function getInitials(label: string): string {
  const name = label.replace(TRAILING_REMARK, "");
  if (HANGUL_NAME.test(name)) {
    return name.replaceAll(" ", "").slice(-2);
  }
  return name
    .split(" ")
    .filter((_, index, words) => index === 0 || index === words.length - 1)
    .map(([firstLetter]) => firstLetter)
    .join("")
    .toUpperCase();
}
