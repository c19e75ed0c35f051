import { AbsenceReportScreen } from "@/screens/absence-reports/AbsenceReportScreen";
import { AttendanceFormScreen } from "@/screens/attendance/history/AttendanceFormScreen";
import { StudentAttendanceScreen } from "@/screens/attendance/history/StudentAttendanceScreen";

import { Stack } from "../stack";

export const attendanceRoutes = (
  <>
    <Stack.Screen name="AbsenceReport" component={AbsenceReportScreen} />
    <Stack.Screen name="AttendanceForm" component={AttendanceFormScreen} />
    <Stack.Screen name="StudentAttendance" component={StudentAttendanceScreen} />
  </>
);
