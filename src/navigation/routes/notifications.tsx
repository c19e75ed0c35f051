import { NotificationSettingsScreen } from "@/screens/notifications/NotificationSettingsScreen";

import { Stack } from "../stack";

export type NotificationsRoutes = {
  NotificationSettings: undefined;
};

export const notificationsRoutes = (
  <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
);
