import { CertificateScreen } from "@/screens/certificate/CertificateScreen";
import { CourseProgressScreen } from "@/screens/course-progress/CourseProgressScreen";
import { MonthlyReportScreen } from "@/screens/monthly-report/MonthlyReportScreen";
import { SolvedProblemsScreen } from "@/screens/results/SolvedProblemsScreen";
import { UnitDetailScreen } from "@/screens/results/UnitDetailScreen";
import { StudentProgressScreen } from "@/screens/student-progress/StudentProgressScreen";

import { Stack } from "../stack";

export const progressRoutes = (
  <>
    <Stack.Screen name="Certificate" component={CertificateScreen} />
    <Stack.Screen name="CourseProgress" component={CourseProgressScreen} />
    <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
    <Stack.Screen name="SolvedProblems" component={SolvedProblemsScreen} />
    <Stack.Screen name="StudentProgress" component={StudentProgressScreen} />
    <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
  </>
);
