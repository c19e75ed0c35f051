import { t } from "@lingui/core/macro";

import { formatFullDate } from "./dates";

/** `age` is null if the server cannot read the birth date. */
export function formatAge(age: number | null): string {
  return age === null ? t`Age unknown` : t`Age ${age}`;
}

export function formatBirthDate(birthDate: string | null): string {
  return birthDate === null
    ? t`Date of birth unknown`
    : t`Born ${{ date: formatFullDate(birthDate) }}`;
}
