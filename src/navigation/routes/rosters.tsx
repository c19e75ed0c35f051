import { RosterImportScreen } from "@/screens/rosters/import/RosterImportScreen";
import { InvitationsScreen } from "@/screens/rosters/invitations/InvitationsScreen";
import { InviteByEmailScreen } from "@/screens/rosters/invitations/InviteByEmailScreen";
import { PaperConsentBatchScreen } from "@/screens/students/paper-consents/PaperConsentBatchScreen";
import { PaperConsentSelectionScreen } from "@/screens/students/paper-consents/PaperConsentSelectionScreen";

import { Stack } from "../stack";

export const rostersRoutes = (
  <>
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
    <Stack.Screen name="InviteByEmail" component={InviteByEmailScreen} />
    <Stack.Screen name="PaperConsentSelection" component={PaperConsentSelectionScreen} />
    <Stack.Screen name="PaperConsentBatch" component={PaperConsentBatchScreen} />
  </>
);
