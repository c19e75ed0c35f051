import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";
import type { GradeEntryInput } from "@/services/generated/api.schemas";

import type { Session } from "./accounts";
import { getAcademyDate } from "./clock";

/** Publishes `entries`. Each replaces what its student has for the class and date. */
export async function publishGrades(
  teacher: Session,
  classId: string,
  entries: GradeEntryInput[],
  date = getAcademyDate(),
) {
  const { sheet } = await api.getGrading({ class_id: classId, date }, teacher.options);
  const revisedEntries = entries.map((entry) => {
    const student = sheet.students.find(({ id }) => id === entry.student_id);
    return { base_revision: student?.entry?.revision, ...entry };
  });
  return api.publishGrades(
    classId,
    { id: randomUUID(), date, entries: revisedEntries },
    teacher.options,
  );
}
