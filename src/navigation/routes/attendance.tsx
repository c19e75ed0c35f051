import { AbsenceReportScreen } from "@/screens/absence-reports/AbsenceReportScreen";
import { AttendanceFormScreen } from "@/screens/attendance/history/AttendanceFormScreen";
import { StudentAttendanceScreen } from "@/screens/attendance/history/StudentAttendanceScreen";
import type { AttendanceClass, AttendanceHistoryEntry } from "@/services/generated/api.schemas";

import { Stack } from "../stack";

export type AttendanceRoutes = {
  AbsenceReport: { studentId: string };
  AttendanceForm: {
    studentId: string;
    studentName: string;
    classes: AttendanceClass[];
    /** Undefined to add a day. */
    entry?: AttendanceHistoryEntry;
  };
  StudentAttendance: { studentId: string };
};

export const attendanceRoutes = (
  <>
    <Stack.Screen name="AbsenceReport" component={AbsenceReportScreen} />
    <Stack.Screen name="AttendanceForm" component={AttendanceFormScreen} />
    <Stack.Screen name="StudentAttendance" component={StudentAttendanceScreen} />
  </>
);
