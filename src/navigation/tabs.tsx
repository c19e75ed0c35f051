import { t } from "@lingui/core/macro";
import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useAccount, useSelectedChild } from "@/hooks/account";
import { useGradingDraftCleanup } from "@/queries/gradingDraftCleanup";
import { useParentTabPrefetch } from "@/queries/prefetch";
import { AdminScreen } from "@/screens/admin/AdminScreen";
import { AttendanceScreen } from "@/screens/attendance/AttendanceScreen";
import { GradingScreen } from "@/screens/grading/GradingScreen";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { MessagesScreen } from "@/screens/messages/MessagesScreen";
import { ParentNoticesScreen } from "@/screens/notices/ParentNoticesScreen";
import { StaffNoticesScreen } from "@/screens/notices/StaffNoticesScreen";
import { ResultsScreen } from "@/screens/results/ResultsScreen";
import { StudentsScreen } from "@/screens/students/StudentsScreen";
import { TodayScreen } from "@/screens/today/TodayScreen";
import { countUnreadMessages } from "@/utils/accounts";

import { TabBar } from "./TabBar";
import type { TabRoutes } from "./types";

const Tab = createBottomTabNavigator<TabRoutes>();

const navigatorProps = {
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
};

export function ParentTabs() {
  const account = useAccount();
  const child = useSelectedChild();
  useParentTabPrefetch();
  return (
    <Tab.Navigator {...navigatorProps}>
      <Tab.Screen name="Home" component={HomeScreen} options={{ title: t`Home` }} />
      <Tab.Screen
        name="Attendance"
        component={AttendanceScreen}
        options={{ title: t`Attendance` }}
      />
      <Tab.Screen name="Results" component={ResultsScreen} options={{ title: t`Results` }} />
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={{
          title: t`Messages`,
          tabBarBadge: child && countUnreadMessages(account, child.id),
        }}
      />
      <Tab.Screen
        name="Notices"
        component={ParentNoticesScreen}
        options={{ title: t`Notices`, tabBarBadge: account.unread_notice_count }}
      />
    </Tab.Navigator>
  );
}

export function StaffTabs() {
  const initialTab = useAccount().needs_setup ? "Admin" : "Today";
  useGradingDraftCleanup();
  return (
    <Tab.Navigator {...navigatorProps} initialRouteName={initialTab}>
      <Tab.Screen name="Today" component={TodayScreen} options={{ title: t`Today` }} />
      <Tab.Screen name="Students" component={StudentsScreen} options={{ title: t`Students` }} />
      <Tab.Screen
        name="Grading"
        component={GradingScreen}
        options={{ title: t({ message: "Grading", context: "tab" }) }}
      />
      <Tab.Screen name="Notices" component={StaffNoticesScreen} options={{ title: t`Notices` }} />
      <Tab.Screen
        name="Admin"
        component={AdminScreen}
        options={{ title: t({ message: "Admin", context: "tab" }) }}
      />
    </Tab.Navigator>
  );
}
