import { View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { DeadlinePill } from "@/components/ui/DeadlinePill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { completeDeletionRequest, useDeletionRequestsQuery } from "@/queries/privacy";
import type { AdminDeletionRequest } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { formatFullDate } from "@/utils/dates";

import { AffectedLinks } from "./AffectedLinks";
import { Consequences, PARENT_ACCOUNT_CONSEQUENCES, STUDENT_CONSEQUENCES } from "./Consequences";
import { DeletionForm } from "./DeletionForm";

export function DeletionReviewScreen({ navigation, route }: StackScreenProps<"DeletionReview">) {
  const { closeScreen } = useScreenExit();
  const { requestId } = route.params;
  const query = useDeletionRequestsQuery();
  const request = query.lastData?.find(({ id }) => id === requestId);

  async function completeRequest(pendingRequest: AdminDeletionRequest, confirmation: string) {
    await completeDeletionRequest(pendingRequest, confirmation);
    showSnackbar("The data has been deleted");
    closeScreen();
  }

  if (request?.status !== "pending") {
    return (
      <Screen overline="Admin" title="Deletion request">
        <QueryBody query={query} errorTitle="We couldn’t load this request">
          {() => (
            <EmptyState
              icon="check-circle-outline"
              title="Nothing left to do"
              message="This request has been closed, or the parent has cancelled it."
            />
          )}
        </QueryBody>
      </Screen>
    );
  }
  return (
    <DeletionForm
      overline="Admin"
      title="Deletion request"
      expectedText={request.subject_name}
      submitLabel="Delete and mark done"
      secondaryButton={
        <Button
          label="Reject request"
          variant="secondary"
          requiresConnection
          onPress={() => navigation.navigate("DeletionRejection", { requestId })}
        />
      }
      onConfirm={(confirmation) => completeRequest(request, confirmation)}
    >
      <RequestHero request={request} updatedAt={query.updatedAt} />
      <AffectedLinks request={request} />
      <Consequences
        {...(request.student_id ? STUDENT_CONSEQUENCES : PARENT_ACCOUNT_CONSEQUENCES)}
      />
    </DeletionForm>
  );
}

function RequestHero({ request, updatedAt }: { request: AdminDeletionRequest; updatedAt: number }) {
  return (
    <HeroSurface>
      <Row isSpread wraps>
        <Text variant="overline" color="onHeroAccent">
          {request.student_id ? "Student" : "Parent account"}
        </Text>
        <DeadlinePill daysLeft={request.days_left} updatedAt={updatedAt} />
      </Row>
      <View>
        <Text role="heading" variant="title" color="onHero">
          {request.subject_label}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          Asked by {request.requester_name || request.requester_email} on{" "}
          {formatFullDate(request.created_at)}
        </Text>
      </View>
    </HeroSurface>
  );
}
