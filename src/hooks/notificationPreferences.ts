import * as api from "@/services/generated/api";

import { useActionMutation } from "./mutations";
import { useScreenQuery } from "./queries";

export function useNotificationPreferencesQuery() {
  return useScreenQuery({
    queryKey: ["notification-preferences"],
    queryFn: () => api.listNotificationPreferences(),
  });
}

export function useSetNotificationPreference() {
  return useActionMutation(api.setNotificationPreference);
}
