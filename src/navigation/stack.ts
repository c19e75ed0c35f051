import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import {
  type CompositeScreenProps,
  createNavigationContainerRef,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { AcademyRoutes } from "./routes/academy";
import type { AccountRoutes } from "./routes/account";
import type { AttendanceRoutes } from "./routes/attendance";
import type { FamilyRoutes } from "./routes/family";
import type { GradingRoutes } from "./routes/grading";
import type { MeetingsRoutes } from "./routes/meetings";
import type { NoticesRoutes } from "./routes/notices";
import type { NotificationsRoutes } from "./routes/notifications";
import type { PasskeysRoutes } from "./routes/passkeys";
import type { PrivacyRoutes } from "./routes/privacy";
import type { ProgressRoutes } from "./routes/progress";
import type { RostersRoutes } from "./routes/rosters";
import type { StudentsRoutes } from "./routes/students";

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
  SignIn: undefined;
  EmailCode: { email: string };
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

type StackRoutes = EntryRoutes &
  AcademyRoutes &
  AccountRoutes &
  AttendanceRoutes &
  FamilyRoutes &
  GradingRoutes &
  MeetingsRoutes &
  NoticesRoutes &
  NotificationsRoutes &
  PasskeysRoutes &
  PrivacyRoutes &
  ProgressRoutes &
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

// Types useNavigation().
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export const Stack = createNativeStackNavigator<StackRoutes>();

export const navigationRef = createNavigationContainerRef<StackRoutes>();
