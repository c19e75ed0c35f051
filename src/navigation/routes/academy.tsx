import { AcademySettingsScreen } from "@/screens/admin/AcademySettingsScreen";
import { MonthStudentsScreen } from "@/screens/admin/month/MonthStudentsScreen";
import { UngradedLessonsScreen } from "@/screens/admin/month/UngradedLessonsScreen";
import { ClassesScreen } from "@/screens/classes/ClassesScreen";
import { ClassFormScreen } from "@/screens/classes/ClassFormScreen";
import { ClassScreen } from "@/screens/classes/ClassScreen";
import { EnrollStudentsScreen } from "@/screens/classes/EnrollStudentsScreen";
import { CourseFormScreen } from "@/screens/courses/CourseFormScreen";
import { CourseScreen } from "@/screens/courses/CourseScreen";
import { CoursesScreen } from "@/screens/courses/CoursesScreen";
import { PasteUnitsScreen } from "@/screens/courses/PasteUnitsScreen";
import { UnitFormScreen } from "@/screens/courses/UnitFormScreen";
import { UnitOrderScreen } from "@/screens/courses/UnitOrderScreen";
import { KioskSetupScreen } from "@/screens/kiosk-admin/KioskSetupScreen";
import { KiosksScreen } from "@/screens/kiosk-admin/KiosksScreen";
import { RenameKioskScreen } from "@/screens/kiosk-admin/RenameKioskScreen";
import { InviteStaffScreen } from "@/screens/staff/InviteStaffScreen";
import { StaffScreen } from "@/screens/staff/StaffScreen";

import { Stack } from "../stack";

export const academyRoutes = (
  <>
    <Stack.Screen name="AcademySettings" component={AcademySettingsScreen} />
    <Stack.Screen name="Courses" component={CoursesScreen} />
    <Stack.Screen name="Course" component={CourseScreen} />
    <Stack.Screen name="CourseForm" component={CourseFormScreen} />
    <Stack.Screen name="UnitForm" component={UnitFormScreen} />
    <Stack.Screen name="PasteUnits" component={PasteUnitsScreen} />
    <Stack.Screen name="UnitOrder" component={UnitOrderScreen} />
    <Stack.Screen name="Classes" component={ClassesScreen} />
    <Stack.Screen name="Class" component={ClassScreen} />
    <Stack.Screen name="ClassForm" component={ClassFormScreen} />
    <Stack.Screen name="EnrollStudents" component={EnrollStudentsScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="InviteStaff" component={InviteStaffScreen} />
    <Stack.Screen name="Kiosks" component={KiosksScreen} />
    <Stack.Screen name="KioskSetup" component={KioskSetupScreen} />
    <Stack.Screen name="RenameKiosk" component={RenameKioskScreen} />
    <Stack.Screen name="MonthStudents" component={MonthStudentsScreen} />
    <Stack.Screen name="UngradedLessons" component={UngradedLessonsScreen} />
  </>
);
