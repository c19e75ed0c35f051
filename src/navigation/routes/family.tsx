import { ConsentScreen } from "@/screens/family/ConsentScreen";
import { InviteCodeScreen } from "@/screens/family/InviteCodeScreen";

import { Stack } from "../stack";

export type FamilyRoutes = {
  InviteCode: undefined;
  Consent: { studentId: string };
};

export const familyRoutes = (
  <>
    <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
    <Stack.Screen name="Consent" component={ConsentScreen} />
  </>
);
