import { BookingSheet } from "@/components/bookings/BookingSheet";
import type { TodayLesson } from "@/services/generated/api.schemas";

import { ClassCheckInSheet } from "./ClassCheckInSheet";
import { LessonChoiceSheet } from "./LessonChoiceSheet";
import { MakeupSheet } from "./MakeupSheet";
import type { OpenSheet, SheetState } from "./sheetState";
import { StudentSheet } from "./StudentSheet";

interface TodaySheetProps {
  sheet: SheetState;
  lessons: TodayLesson[];
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

export function TodaySheet({ sheet, lessons, onOpenSheet, onClose }: TodaySheetProps) {
  if (sheet.kind === "booking") {
    return <BookingSheet request={sheet.request} onClose={onClose} />;
  }
  if (sheet.kind === "makeup") {
    return <MakeupSheet student={sheet.student} lessons={lessons} onClose={onClose} />;
  }
  const lesson = lessons.find(({ id }) => id === sheet.lessonId);
  if (lesson === undefined) {
    return null;
  }
  if (sheet.kind === "class") {
    return <ClassCheckInSheet lesson={lesson} onClose={onClose} />;
  }
  if (sheet.kind === "lessonChoice") {
    return (
      <LessonChoiceSheet
        student={sheet.student}
        ownLesson={lesson}
        lessons={lessons}
        onClose={onClose}
      />
    );
  }
  const student = lesson.students.find(({ id }) => id === sheet.studentId);
  return (
    student && (
      <StudentSheet lesson={lesson} student={student} onOpenSheet={onOpenSheet} onClose={onClose} />
    )
  );
}
