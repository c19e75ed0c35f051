import { AbsenceReportScreen } from "@/screens/absence-reports/AbsenceReportScreen";
import { AttendanceFormScreen } from "@/screens/attendance/history/AttendanceFormScreen";
import { StudentAttendanceScreen } from "@/screens/attendance/history/StudentAttendanceScreen";
import { MakeupsScreen } from "@/screens/bookings/MakeupsScreen";
import { StudentLessonsScreen } from "@/screens/bookings/StudentLessonsScreen";
import { ParentRequestsScreen } from "@/screens/parent-requests/ParentRequestsScreen";

import { Stack } from "../stack";

export const attendanceRoutes = (
  <>
    <Stack.Screen name="AbsenceReport" component={AbsenceReportScreen} />
    <Stack.Screen name="AttendanceForm" component={AttendanceFormScreen} />
    <Stack.Screen name="Makeups" component={MakeupsScreen} />
    <Stack.Screen name="ParentRequests" component={ParentRequestsScreen} />
    <Stack.Screen name="StudentAttendance" component={StudentAttendanceScreen} />
    <Stack.Screen name="StudentLessons" component={StudentLessonsScreen} />
  </>
);
