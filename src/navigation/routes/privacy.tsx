import { DataDeletionScreen } from "@/screens/privacy/DataDeletionScreen";
import { DeleteAcademyScreen } from "@/screens/privacy/DeleteAcademyScreen";
import { DeleteAccountScreen } from "@/screens/privacy/DeleteAccountScreen";
import { DeletionRejectionScreen } from "@/screens/privacy/DeletionRejectionScreen";
import { DeletionRequestsScreen } from "@/screens/privacy/DeletionRequestsScreen";
import { DeletionReviewScreen } from "@/screens/privacy/DeletionReviewScreen";
import { NewDeletionRequestScreen } from "@/screens/privacy/NewDeletionRequestScreen";

import { Stack } from "../stack";

export const privacyRoutes = (
  <>
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
    <Stack.Screen name="DeleteAcademy" component={DeleteAcademyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="DeletionRejection" component={DeletionRejectionScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
    <Stack.Screen name="DeletionReview" component={DeletionReviewScreen} />
    <Stack.Screen name="NewDeletionRequest" component={NewDeletionRequestScreen} />
  </>
);
