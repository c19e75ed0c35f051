import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { SheetKey } from "@/drafts/store";
import type {
  AttendanceClass,
  AttendanceHistoryEntry,
  CareNote,
  Child,
  Contact,
  Course,
  CourseClass,
  CourseUnit,
  Kiosk,
  ListMeetingSlotsFilter,
  ListMonthStudentsGroup,
  Notice,
  Project,
  Student,
  StudentEnrollment,
  StudentRow,
} from "@/services/generated/api.schemas";
import type { ConversationKey } from "@/state/messageDraftStore";
import type { NamedStudent } from "@/utils/students";

export type TabRoutes = {
  Home: undefined;
  /** `month` is "YYYY-MM" and defaults to the current month. */
  Attendance: { month: string } | undefined;
  Results: undefined;
  Messages: undefined;
  Notices: undefined;
  Today: undefined;
  Students: undefined;
  Grading: undefined;
  Admin: undefined;
};

type EntryRoutes = {
  SignIn: { email: string } | undefined;
  EmailCode: { email: string };
  Welcome: undefined;
  Keypad: undefined;
  RevokedKiosk: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

type AcademyRoutes = {
  AcademySettings: undefined;
  Courses: undefined;
  Course: { courseId: string };
  CourseForm: { course: Course } | undefined;
  UnitForm: { course: Course; unit?: CourseUnit };
  PasteUnits: { course: Course };
  UnitOrder: { course: Course };
  Classes: undefined;
  Class: { classId: string };
  ClassForm: { courseClass?: CourseClass; sourceClass?: CourseClass } | undefined;
  EnrollStudents: { courseClass: Pick<CourseClass, "id" | "name"> };
  Staff: undefined;
  InviteStaff: undefined;
  MonthStudents: { month: string; group: ListMonthStudentsGroup };
  /** `teacherId` is undefined for all teachers, and null for the classes without one. */
  UngradedLessons: { month: string; teacherId?: string | null };
  Kiosks: undefined;
  KioskSetup: undefined;
  RenameKiosk: { kiosk: Kiosk };
};

type AccountRoutes = {
  CreateAcademy: undefined;
  Settings: undefined;
  DisplayName: undefined;
  PhoneNumber: undefined;
  EmailChange: undefined;
  EmailChangeCode: { email: string };
  InviteCode: undefined;
  Consent: { studentId: string };
  NotificationSettings: undefined;
  Passkeys: undefined;
};

type AttendanceRoutes = {
  AbsenceReport: { studentId: string; lessonId?: string };
  AttendanceForm: {
    studentId: string;
    studentName: string;
    classes: AttendanceClass[];
    /** The record to edit, or undefined if the form adds a record. */
    entry?: AttendanceHistoryEntry;
  };
  Makeups: undefined;
  ParentRequests: undefined;
  StudentAttendance: { studentId: string; month?: string };
  StudentLessons: { studentId: string; studentName: string };
};

type ConversationsRoutes = {
  Conversation: ConversationKey;
};

type GradingRoutes = {
  GradingSelection: { classId?: string };
  GradingLesson: SheetKey;
  GradingSharedValues: SheetKey;
  GradingScores: SheetKey;
  GradingStudent: SheetKey & { studentId: string; fieldErrors?: Record<string, string> };
  GradeEntry: SheetKey & { studentId: string; unitId?: string };
  GradeHistory: { classId?: string; studentId?: string };
};

type MeetingsRoutes = {
  Meetings: { filter: ListMeetingSlotsFilter } | undefined;
  MeetingUpdates: { studentId: string };
  OfferSlots: undefined;
};

type NoticesRoutes = {
  ComingUp: undefined;
  Notice: { noticeId: string };
  NoticeForm: { notice: Notice } | undefined;
};

type PrivacyRoutes = {
  DataDeletion: undefined;
  DeleteAcademy: undefined;
  DeleteAccount: undefined;
  DeletionRejection: { requestId: string };
  DeletionRequests: undefined;
  DeletionReview: { requestId: string };
  /** `child` is null for the parent's own account. */
  NewDeletionRequest: { child: Child | null };
};

type ProgressRoutes = {
  Certificate: { studentId: string; courseId: string };
  CourseProgress: { studentId: string; courseId: string };
  MonthlyReport: { studentId: string; month: string };
  SolvedProblems: { studentId: string; courseId: string };
  StudentProgress: { studentId: string; section?: "feedback" };
  UnitDetail: { studentId: string; unitId: string };
};

type ProjectsRoutes = {
  Project: { studentId: string; projectId: string };
  /** `project` is the one to edit. `unitId` defaults to the student's current unit. */
  ProjectForm: { studentId: string; project?: Project; unitId?: string; opensCamera?: boolean };
  Projects: { studentId: string; studentName: string };
};

type RostersRoutes = {
  RosterImport: undefined;
  Invitations: undefined;
  InviteByEmail: { student: Student };
  PaperConsentSelection: undefined;
  PaperConsentBatch: { students: StudentRow[] };
};

type StudentsRoutes = {
  Student: { studentId: string };
  NewStudent: undefined;
  EditStudent: { student: Student };
  ContactForm: { student: NamedStudent; contact?: Contact };
  CareNoteForm: { student: Student; careNote: CareNote };
  EnrollmentForm: { student: Student; enrollment?: StudentEnrollment };
  LeaveClass: { student: Student; enrollment: StudentEnrollment };
  PaperConsent: { student: Student };
};

export type StackRoutes = EntryRoutes &
  AcademyRoutes &
  AccountRoutes &
  AttendanceRoutes &
  ConversationsRoutes &
  GradingRoutes &
  MeetingsRoutes &
  NoticesRoutes &
  PrivacyRoutes &
  ProgressRoutes &
  ProjectsRoutes &
  RostersRoutes &
  StudentsRoutes;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<"Tabs">
>;

// Gives useNavigation() the route names and parameter types of the stack.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
