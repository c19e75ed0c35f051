import { EditStudentScreen } from "@/screens/students/forms/EditStudentScreen";
import { NewStudentScreen } from "@/screens/students/forms/NewStudentScreen";
import { PaperConsentScreen } from "@/screens/students/forms/PaperConsentScreen";
import { StudentScreen } from "@/screens/students/profile/StudentScreen";
import type { Student } from "@/services/generated/api.schemas";

import { Stack } from "../stack";

export type StudentsRoutes = {
  Student: { studentId: string };
  NewStudent: undefined;
  EditStudent: { student: Student };
  PaperConsent: { student: Student };
};

export const studentsRoutes = (
  <>
    <Stack.Screen name="Student" component={StudentScreen} />
    <Stack.Screen name="NewStudent" component={NewStudentScreen} />
    <Stack.Screen name="EditStudent" component={EditStudentScreen} />
    <Stack.Screen name="PaperConsent" component={PaperConsentScreen} />
  </>
);
