import type { GradeHistoryFilter } from "@/hooks/grading";
import { GradeEntryScreen } from "@/screens/grading/entry/GradeEntryScreen";
import { StudentDraftScreen } from "@/screens/grading/entry/StudentDraftScreen";
import { GradeHistoryScreen } from "@/screens/grading/history/GradeHistoryScreen";
import { ScoresScreen } from "@/screens/grading/ScoresScreen";
import { SharedValuesScreen } from "@/screens/grading/SharedValuesScreen";
import { SheetSelectionScreen } from "@/screens/grading/SheetSelectionScreen";
import type { GradingClass } from "@/services/generated/api.schemas";
import type { SheetKey } from "@/state/gradingStore";

import { Stack } from "../stack";

export type GradingRoutes = {
  GradingSelection: { classes: GradingClass[]; classId: string };
  GradingSharedValues: SheetKey;
  GradingScores: SheetKey;
  GradingStudent: SheetKey & { studentId: string; fieldErrors?: Record<string, string> };
  GradeEntry: SheetKey & { studentId: string; unitId?: string };
  GradeHistory: GradeHistoryFilter;
};

export const gradingRoutes = (
  <>
    <Stack.Screen name="GradingSelection" component={SheetSelectionScreen} />
    <Stack.Screen name="GradingSharedValues" component={SharedValuesScreen} />
    <Stack.Screen name="GradingScores" component={ScoresScreen} />
    <Stack.Screen name="GradingStudent" component={StudentDraftScreen} />
    <Stack.Screen name="GradeEntry" component={GradeEntryScreen} />
    <Stack.Screen name="GradeHistory" component={GradeHistoryScreen} />
  </>
);
