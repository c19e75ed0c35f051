import type { BookingRequest } from "@/components/bookings/bookingRequests";
import type { TodayStudent, UnscheduledStudent } from "@/services/generated/api.schemas";

/** The open sheet of Today. It holds ids, so that the sheet follows the live data. */
export type SheetState =
  | { kind: "class"; lessonId: string }
  | { kind: "student"; lessonId: string; studentId: string }
  | { kind: "lessonChoice"; lessonId: string; student: TodayStudent }
  | { kind: "booking"; request: BookingRequest }
  | { kind: "makeup"; student: UnscheduledStudent };

export type OpenSheet = (sheet: SheetState) => void;
