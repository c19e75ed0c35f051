import type { StudentSchoolLevel } from "@/services/generated/api.schemas";

export const SCHOOL_LEVEL_LABELS: Record<StudentSchoolLevel, string> = {
  elementary: "Elementary school",
  middle: "Middle school",
};
