import * as api from "@/services/generated/api";
import type { MeetingOffer } from "@/services/generated/api.schemas";

import { getAcademyDate } from "./clock";
import { buildWeeklySchedule } from "./courses";
import { createConsentedParent, createEnrolledFamily, createStudent } from "./students";

/** Returns an enrolled family whose teacher offers 18:00 and 18:20 in three days. */
export async function createFamilyWithSlots(overrides: Partial<MeetingOffer> = {}) {
  // The default schedule depends on the current time, and could overlap the slots.
  const family = await createEnrolledFamily(buildWeeklySchedule());
  const { slots } = await api.offerMeetingSlots(
    {
      teacher_id: family.teacher.id,
      date: getAcademyDate(3),
      start_time: "18:00",
      end_time: "18:40",
      duration_min: 20,
      ...overrides,
    },
    family.teacher.options,
  );
  return { ...family, slots };
}

type Family = Awaited<ReturnType<typeof createFamilyWithSlots>>;

export function requestFirstSlot({ slots, student, parent }: Family) {
  const request = { student_id: student.id, note: "How can we practise loops at home?" };
  return api.requestMeeting(slots[0].id, request, parent.options);
}

/** Returns `family` with the student and parent of another family in the same class. */
export async function createClassmateFamily(family: Family) {
  const { admin, courseClass } = family;
  const student = await createStudent(admin, { name: "Ava Chen", class_id: courseClass.id });
  return { ...family, student, parent: await createConsentedParent(admin, student.id) };
}
