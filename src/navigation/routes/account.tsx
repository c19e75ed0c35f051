import { CreateAcademyScreen } from "@/screens/onboarding/CreateAcademyScreen";
import { DisplayNameScreen } from "@/screens/settings/DisplayNameScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";

import { Stack } from "../stack";

export type AccountRoutes = {
  CreateAcademy: undefined;
  Settings: undefined;
  DisplayName: undefined;
};

export const accountRoutes = (
  <>
    <Stack.Screen name="CreateAcademy" component={CreateAcademyScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
  </>
);
