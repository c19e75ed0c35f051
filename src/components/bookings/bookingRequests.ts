import type { AttendanceDay, BookingKind, Makeup } from "@/services/generated/api.schemas";

interface NamedStudent {
  id: string;
  name: string;
}

/** What `BookingSheet` books, apart from the lesson that the user chooses in it. */
export interface BookingRequest {
  kind: BookingKind;
  student: NamedStudent;
  /** The lessons of which the user replaces one. Empty for an extra lesson. */
  originals: Pick<AttendanceDay | Makeup, "lesson_id" | "class_name" | "date">[];
}

export const BOOKING_LABELS: Record<BookingKind, string> = {
  moved: "Moved here",
  makeup: "Make-up",
  extra: "Extra lesson",
};
