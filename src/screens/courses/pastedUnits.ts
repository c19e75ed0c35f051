import { t } from "@lingui/core/macro";

import type { NewUnit } from "@/services/generated/api.schemas";
import { MAX_NAME_LENGTH } from "@/utils/schemas";

export const MAX_UNIT_COUNT = 200;

const LINE_BREAK = /\r\n|[\n\r\v\u2028\u2029]/;
const ZERO_WIDTH_CHARACTERS = /[\u200b\ufeff]/g;
const MARKDOWN_LINK = /\[([^[\]]+)\]\((https?:\S+)\)/;
const PARENTHESIZED_LINK = /\((https?:\S+)\)/;
const LINK = /https?:\/\/\S+/i;
const TRAILING_SEPARATOR = /[-–—:,|]$/;
// U+F0B7 is the bullet that Word copies.
const BULLET = /^(?:[•◦▪●○·\uf0b7]|(?:[-–—*+]|#+)(?=\s|$))\s*(?:\[[ x]\]\s*)?/;
const NUMBER_PREFIXES = [
  // "Unit 1:", "Week 2 -", "Weeks 5-6:"
  /^(?:unit|week|lesson|chapter|module)s? *\d+(?: *[-–—~&,./] *\d+)* *(?:[:)\t]|[-–—.](?!\d))\s*/i,
  // "1강", "제2장.", "5~6주차"
  /^제?\d+(?:[-–~,]\d+)?(?:강|장|단원|주차|차시)\s*[-–—:.)\s]\s*/,
  // "1.", "(2)", "5-6.", but not "1.5"
  /^\(?\d+(?:[-–~]\d+)?[.)](?!\d)\s*/,
  // "1 - ", "2: ", or a number column, but not "2-SAT"
  /^\d+(?:[-–~]\d+)?(?: *[-–—:] |\t)\s*/,
  /^[①-⑳]\s*/,
];
const BARE_NUMBER =
  /^(?:(?:unit|week|lesson|chapter|module)s? *(?:\d+[-–~])?)?\d+(?:\.\d+)*\.?\s+/i;
const COLUMN_HEADER =
  /^(?:#|no\.?|week|units?|(?:unit )?title|topic|material|link|url|번호|주차|차시|단원명?|제목|주제|자료|링크)$/i;

type UnitInput = Omit<NewUnit, "id">;

interface ParsedLine {
  lineNumber: number;
  text: string;
  url: string | null;
}

interface PastedUnits {
  units: UnitInput[];
  /** Why `units` cannot be saved, in the user's words. */
  errorMessage: string | undefined;
}

/** Reads one unit per line from text that was copied from a document, a chat or a spreadsheet. */
export function parsePastedUnits(pastedText: string): PastedUnits {
  const lines = pastedText
    .normalize("NFC")
    .replace(ZERO_WIDTH_CHARACTERS, "")
    .split(LINE_BREAK)
    .map(parseLine)
    .filter((line) => line.text !== "" || line.url !== null)
    .filter((line, index) => index > 0 || !isHeaderRow(line));
  // Without punctuation, a number is part of the title ("3 ways to loop") unless every line has one.
  const isNumbered = lines.length > 1 && lines.every((line) => BARE_NUMBER.test(line.text));
  const units = lines.map(({ text, url }) => ({
    title: isNumbered ? text.replace(BARE_NUMBER, "") : text,
    material_url: url,
  }));
  return { units, errorMessage: findErrorMessage(lines) };
}

function parseLine(rawLine: string, index: number): ParsedLine {
  const line = rawLine.replace(MARKDOWN_LINK, "$1 $2").replace(PARENTHESIZED_LINK, "$1");
  const url = line.match(LINK)?.[0] ?? null;
  const text = removeListMarker(line.replace(LINK, "").trim());
  return {
    lineNumber: index + 1,
    text: url === null ? text : text.replace(TRAILING_SEPARATOR, "").trim(),
    url,
  };
}

function removeListMarker(line: string): string {
  const text = line.replace(BULLET, "");
  const numberPrefix = NUMBER_PREFIXES.find((pattern) => pattern.test(text));
  return numberPrefix ? text.replace(numberPrefix, "") : text;
}

function isHeaderRow(line: ParsedLine): boolean {
  return line.text.split("\t").every((cell) => COLUMN_HEADER.test(cell.trim()));
}

function findErrorMessage(lines: ParsedLine[]): string | undefined {
  if (lines.length === 0) {
    return t`Enter at least one unit title.`;
  }
  if (lines.length > MAX_UNIT_COUNT) {
    return t`A course can have at most ${{ maxCount: MAX_UNIT_COUNT }} units.`;
  }
  for (const { lineNumber, text } of lines) {
    if (text === "") {
      return t`Line ${lineNumber} has a link but no title. Put both on one line.`;
    }
    if (text.includes("\t")) {
      return t`Line ${lineNumber} has several columns of text. Copy only the titles and links.`;
    }
    if (text.length > MAX_NAME_LENGTH) {
      return t`The title on line ${lineNumber} is longer than ${{ maxLength: MAX_NAME_LENGTH }} characters.`;
    }
  }
  return undefined;
}
