import { ComingUpScreen } from "@/screens/coming-up/ComingUpScreen";
import { NoticeScreen } from "@/screens/notices/detail/NoticeScreen";
import { NoticeFormScreen } from "@/screens/notices/form/NoticeFormScreen";

import { Stack } from "../stack";

export const noticesRoutes = (
  <>
    <Stack.Screen name="ComingUp" component={ComingUpScreen} />
    <Stack.Screen name="Notice" component={NoticeScreen} />
    <Stack.Screen name="NoticeForm" component={NoticeFormScreen} />
  </>
);
