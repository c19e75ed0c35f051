import { t } from "@lingui/core/macro";

import type { StudentSchoolLevel } from "@/services/generated/api.schemas";

const SCHOOL_LEVELS: StudentSchoolLevel[] = ["elementary", "middle"];

export function getSchoolLevelLabel(level: StudentSchoolLevel): string {
  return level === "elementary" ? t`Elementary school` : t`Middle school`;
}

export function listSchoolLevelOptions(): { value: StudentSchoolLevel; label: string }[] {
  return SCHOOL_LEVELS.map((level) => ({ value: level, label: getSchoolLevelLabel(level) }));
}
