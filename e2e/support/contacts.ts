import { randomUUID } from "node:crypto";

import * as api from "@/services/generated/api";

import type { Session } from "./accounts";

/** Gives the student a care note and the contact Sunja Lee. */
export async function createContactAndCareNote(staff: Session, studentId: string) {
  await api.createContact(
    studentId,
    { id: randomUUID(), name: "Sunja Lee", relation: "Grandmother", phone_number: "+12025550134" },
    staff.options,
  );
  const { care_note: careNote } = await api.getStudentProfile(studentId, staff.options);
  await api.saveCareNote(
    studentId,
    { text: "Peanut allergy. Her grandmother picks her up.", base_version: careNote.version },
    staff.options,
  );
}
