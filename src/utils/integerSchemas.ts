import { t } from "@lingui/core/macro";
import { z } from "zod";

import { formatNumber } from "./text";

/** Typed text as an integer from `min` to `max`, or null if it is blank. Nothing is clamped. */
export function createOptionalIntegerSchema(
  min: number,
  max: number,
  getMessage = () => getRangeMessage(min, max),
) {
  const isInRange = (text: string) =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return z
    .string()
    .normalize("NFKC")
    .trim()
    .refine((text) => text === "" || isInRange(text), { error: getMessage })
    .transform((text) => (text === "" ? null : Number(text)));
}

export function createIntegerSchema(min: number, max: number) {
  const requiredSchema = z.number({ error: () => getRangeMessage(min, max) });
  return createOptionalIntegerSchema(min, max).pipe(requiredSchema);
}

function getRangeMessage(min: number, max: number): string {
  return t`Enter a whole number from ${{ min: formatNumber(min) }} to ${{ max: formatNumber(max) }}.`;
}
