import { CreateAcademyScreen } from "@/screens/onboarding/CreateAcademyScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";

import { Stack } from "../stack";

export type AccountRoutes = {
  CreateAcademy: undefined;
  Settings: undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="CreateAcademy" component={CreateAcademyScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </>
);
