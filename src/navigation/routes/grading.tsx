import { GradeEntryScreen } from "@/screens/grading/entry/GradeEntryScreen";
import { StudentDraftScreen } from "@/screens/grading/entry/StudentDraftScreen";
import { GradingLessonScreen } from "@/screens/grading/GradingLessonScreen";
import { GradeHistoryScreen } from "@/screens/grading/history/GradeHistoryScreen";
import { ScoresScreen } from "@/screens/grading/ScoresScreen";
import { SharedValuesScreen } from "@/screens/grading/SharedValuesScreen";
import { SheetSelectionScreen } from "@/screens/grading/SheetSelectionScreen";

import { Stack } from "../stack";

export const gradingRoutes = (
  <>
    <Stack.Screen name="GradingSelection" component={SheetSelectionScreen} />
    <Stack.Screen name="GradingSharedValues" component={SharedValuesScreen} />
    <Stack.Screen name="GradingScores" component={ScoresScreen} />
    <Stack.Screen name="GradingStudent" component={StudentDraftScreen} />
    <Stack.Screen name="GradeEntry" component={GradeEntryScreen} />
    <Stack.Screen name="GradeHistory" component={GradeHistoryScreen} />
    <Stack.Screen name="GradingLesson" component={GradingLessonScreen} />
  </>
);
