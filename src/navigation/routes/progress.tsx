import { SolvedProblemsScreen } from "@/screens/results/SolvedProblemsScreen";
import { UnitDetailScreen } from "@/screens/results/UnitDetailScreen";

import { Stack } from "../stack";

export type ProgressRoutes = {
  SolvedProblems: { studentId: string; courseId: string };
  UnitDetail: { studentId: string; unitId: string };
};

export const progressRoutes = (
  <>
    <Stack.Screen name="SolvedProblems" component={SolvedProblemsScreen} />
    <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
  </>
);
