import { t } from "@lingui/core/macro";
import { z } from "zod";

import { formatNumber } from "./text";

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 500;
export const MAX_PHONE_NUMBER_LENGTH = 30;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: () => t`Enter a valid e-mail address.` }),
  );

export const weekdaysSchema = z
  .array(z.number())
  .min(1, { error: () => t`Choose at least one day.` });

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: () => t`Use ${{ maxLength: formatNumber(maxLength) }} characters or fewer.`,
    });
}

/** A required name or title. */
export function createNameSchema(requiredMessage: string) {
  return createTextSchema(MAX_NAME_LENGTH).min(1, requiredMessage);
}

/** The server checks the number against the numbering plan of the academy's country. */
export const phoneNumberSchema = z
  .string()
  .trim()
  .min(1, { error: () => t`Enter a phone number.` });

/** A typed or pasted code of `length` characters, not counting spaces and hyphens. */
export function createCodeSchema(length: number, lengthMessage: string) {
  return z
    .string()
    .normalize("NFKC")
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .length(length, lengthMessage);
}
