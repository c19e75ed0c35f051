import { RosterImportScreen } from "@/screens/rosters/import/RosterImportScreen";
import { InvitationsScreen } from "@/screens/rosters/invitations/InvitationsScreen";
import { InviteByEmailScreen } from "@/screens/rosters/invitations/InviteByEmailScreen";
import { PaperConsentBatchScreen } from "@/screens/students/paper-consents/PaperConsentBatchScreen";
import { PaperConsentSelectionScreen } from "@/screens/students/paper-consents/PaperConsentSelectionScreen";
import type { Student, StudentRow } from "@/services/generated/api.schemas";

import { Stack } from "../stack";

export type RostersRoutes = {
  RosterImport: undefined;
  Invitations: undefined;
  InviteByEmail: { student: Student };
  PaperConsentSelection: undefined;
  PaperConsentBatch: { students: StudentRow[] };
};

export const rostersRoutes = (
  <>
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    <Stack.Screen name="Invitations" component={InvitationsScreen} />
    <Stack.Screen name="InviteByEmail" component={InviteByEmailScreen} />
    <Stack.Screen name="PaperConsentSelection" component={PaperConsentSelectionScreen} />
    <Stack.Screen name="PaperConsentBatch" component={PaperConsentBatchScreen} />
  </>
);
