import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";

import type { AttendanceDay, BookingKind, Makeup } from "@/services/generated/api.schemas";
import type { NamedStudent } from "@/utils/students";

/** What `BookingSheet` books, apart from the lesson that the user chooses in it. */
export interface BookingRequest {
  kind: BookingKind;
  student: NamedStudent;
  /** The lessons of which the user replaces one. Empty for an extra lesson. */
  originals: Pick<AttendanceDay | Makeup, "lesson_id" | "class_name" | "date">[];
}

const BOOKING_LABELS: Record<BookingKind, MessageDescriptor> = {
  moved: msg`Moved here`,
  makeup: msg`Make-up`,
  extra: msg`Extra lesson`,
};

export function getBookingLabel(kind: BookingKind): string {
  return t(BOOKING_LABELS[kind]);
}
