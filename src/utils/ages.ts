import { formatFullDate } from "./dates";

/** `age` is null if the server cannot read the birth date. */
export function formatAge(age: number | null): string {
  return `Age ${age ?? "unknown"}`;
}

export function formatBirthDate(birthDate: string | null): string {
  return birthDate === null ? "Date of birth unknown" : `Born ${formatFullDate(birthDate)}`;
}
