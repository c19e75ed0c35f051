import type { TodayLesson } from "@/services/generated/api.schemas";

import { ClassCheckInSheet } from "./ClassCheckInSheet";
import { MakeupSheet } from "./MakeupSheet";
import type { SheetState } from "./sheetState";
import { StudentSheet } from "./StudentSheet";

interface TodaySheetProps {
  sheet: SheetState;
  lessons: TodayLesson[];
  onClose: () => void;
}

export function TodaySheet({ sheet, lessons, onClose }: TodaySheetProps) {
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
  const student = lesson.students.find(({ id }) => id === sheet.studentId);
  return student && <StudentSheet lesson={lesson} student={student} onClose={onClose} />;
}
