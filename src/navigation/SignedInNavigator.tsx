import { Portal } from "react-native-paper";

import { LanguageBoundary } from "@/components/layout/LanguageBoundary";
import { AccountContext, useAccount } from "@/hooks/account";
import { useFileCleanup } from "@/hooks/fileCleanup";
import { useRealtimeConnection } from "@/hooks/realtime";
import { useAccountQuery, useLanguageSync } from "@/queries/account";
import { usePendingConsentPrompt } from "@/queries/family";
import { useMessageDraftCleanup } from "@/queries/messageDraftCleanup";
import { usePushRegistration } from "@/queries/notifications";
import { useFailedPictureReload, useStoredPictureCleanup } from "@/queries/pictures";
import { PushPrompt } from "@/screens/notifications/PushPrompt";
import { WelcomeScreen } from "@/screens/onboarding/WelcomeScreen";
import { PasskeyOfferScreen } from "@/screens/passkeys/PasskeyOfferScreen";
import { AccountLoadingScreen } from "@/screens/sign-in/AccountLoadingScreen";
import { useSessionStore } from "@/state/sessionStore";

import { usePushLinks } from "./pushLinks";
import { academyRoutes } from "./routes/academy";
import { accountRoutes } from "./routes/account";
import { attendanceRoutes } from "./routes/attendance";
import { conversationsRoutes } from "./routes/conversations";
import { gradingRoutes } from "./routes/grading";
import { meetingsRoutes } from "./routes/meetings";
import { noticesRoutes } from "./routes/notices";
import { privacyRoutes } from "./routes/privacy";
import { progressRoutes } from "./routes/progress";
import { projectsRoutes } from "./routes/projects";
import { rostersRoutes } from "./routes/rosters";
import { studentsRoutes } from "./routes/students";
import { renderScreenLayout } from "./screenLayout";
import { Stack } from "./stack";
import { ParentTabs, StaffTabs } from "./tabs";

export function SignedInNavigator() {
  const { data: account, error, refetch } = useAccountQuery();
  const isPasskeyOfferOpen = useSessionStore((state) => state.isPasskeyOfferOpen);
  if (isPasskeyOfferOpen) {
    return (
      <LanguageBoundary>
        <PasskeyOfferScreen />
      </LanguageBoundary>
    );
  }
  if (account === undefined) {
    return (
      <LanguageBoundary>
        <AccountLoadingScreen error={error} onRetry={() => void refetch()} />
      </LanguageBoundary>
    );
  }
  return (
    <AccountContext value={account}>
      {/* Sheets render in this host, so they can read the account. */}
      <Portal.Host>
        <SignedInStack />
      </Portal.Host>
    </AccountContext>
  );
}

function SignedInStack() {
  const { role } = useAccount();
  useRealtimeConnection();
  useLanguageSync();
  usePushLinks();
  useFileCleanup();
  useMessageDraftCleanup();
  useStoredPictureCleanup();
  useFailedPictureReload();
  usePendingConsentPrompt();
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      {/* A change of role closes the screens that were opened in the previous one. */}
      <Stack.Group navigationKey={role ?? "none"}>
        {role === null ? (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        ) : (
          <Stack.Screen name="Tabs" component={TabsScreen} />
        )}
        {academyRoutes}
        {accountRoutes}
        {attendanceRoutes}
        {conversationsRoutes}
        {gradingRoutes}
        {meetingsRoutes}
        {noticesRoutes}
        {privacyRoutes}
        {progressRoutes}
        {projectsRoutes}
        {rostersRoutes}
        {studentsRoutes}
      </Stack.Group>
    </Stack.Navigator>
  );
}

function TabsScreen() {
  const { role } = useAccount();
  usePushRegistration();
  return (
    <>
      {role === "parent" ? <ParentTabs /> : <StaffTabs />}
      <PushPrompt />
    </>
  );
}
