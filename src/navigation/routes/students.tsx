import { CareNoteFormScreen } from "@/screens/students/contacts/CareNoteFormScreen";
import { ContactFormScreen } from "@/screens/students/contacts/ContactFormScreen";
import { EditStudentScreen } from "@/screens/students/forms/EditStudentScreen";
import { NewStudentScreen } from "@/screens/students/forms/NewStudentScreen";
import { PaperConsentScreen } from "@/screens/students/forms/PaperConsentScreen";
import { StudentScreen } from "@/screens/students/profile/StudentScreen";
import { EnrollmentFormScreen } from "@/screens/students/timetable/EnrollmentFormScreen";
import { LeaveClassScreen } from "@/screens/students/timetable/LeaveClassScreen";

import { Stack } from "../stack";

export const studentsRoutes = (
  <>
    <Stack.Screen name="Student" component={StudentScreen} />
    <Stack.Screen name="NewStudent" component={NewStudentScreen} />
    <Stack.Screen name="EditStudent" component={EditStudentScreen} />
    <Stack.Screen name="ContactForm" component={ContactFormScreen} />
    <Stack.Screen name="CareNoteForm" component={CareNoteFormScreen} />
    <Stack.Screen name="EnrollmentForm" component={EnrollmentFormScreen} />
    <Stack.Screen name="LeaveClass" component={LeaveClassScreen} />
    <Stack.Screen name="PaperConsent" component={PaperConsentScreen} />
  </>
);
