import { ConsentScreen } from "@/screens/family/ConsentScreen";
import { InviteCodeScreen } from "@/screens/family/InviteCodeScreen";
import { NotificationSettingsScreen } from "@/screens/notifications/NotificationSettingsScreen";
import { CreateAcademyScreen } from "@/screens/onboarding/CreateAcademyScreen";
import { PasskeysScreen } from "@/screens/passkeys/PasskeysScreen";
import { DisplayNameScreen } from "@/screens/settings/DisplayNameScreen";
import { EmailChangeCodeScreen } from "@/screens/settings/EmailChangeCodeScreen";
import { EmailChangeScreen } from "@/screens/settings/EmailChangeScreen";
import { PhoneNumberScreen } from "@/screens/settings/PhoneNumberScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";

import { Stack } from "../stack";

export const accountRoutes = (
  <>
    <Stack.Screen name="CreateAcademy" component={CreateAcademyScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
    <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
    <Stack.Screen name="EmailChange" component={EmailChangeScreen} />
    <Stack.Screen name="EmailChangeCode" component={EmailChangeCodeScreen} />
    <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
    <Stack.Screen name="Consent" component={ConsentScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="Passkeys" component={PasskeysScreen} />
  </>
);
