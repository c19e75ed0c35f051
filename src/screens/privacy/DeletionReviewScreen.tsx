import { t } from "@lingui/core/macro";
import { View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { DetailSkeleton } from "@/components/states/Skeleton";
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
import { Consequences, getParentAccountConsequences, getStudentConsequences } from "./Consequences";
import { DeletionForm } from "./DeletionForm";

export function DeletionReviewScreen({ navigation, route }: StackScreenProps<"DeletionReview">) {
  const { closeScreen } = useScreenExit();
  const { requestId } = route.params;
  const query = useDeletionRequestsQuery();
  const request = query.lastData?.find(({ id }) => id === requestId);

  async function completeRequest(pendingRequest: AdminDeletionRequest, confirmation: string) {
    await completeDeletionRequest(pendingRequest, confirmation);
    showSnackbar(t`The data has been deleted`);
    closeScreen();
  }

  if (request?.status !== "pending") {
    return (
      <Screen overline={t({ message: "Admin", context: "tab" })} title={t`Deletion request`}>
        <QueryBody
          query={query}
          errorTitle={t`We couldn’t load this request`}
          skeleton={<DetailSkeleton summaryHeight={114} />}
        >
          {() => (
            <EmptyState
              icon="check-circle-outline"
              title={t`Nothing left to do`}
              message={t`This request has been closed, or the parent has cancelled it.`}
            />
          )}
        </QueryBody>
      </Screen>
    );
  }
  return (
    <DeletionForm
      overline={t({ message: "Admin", context: "tab" })}
      title={t`Deletion request`}
      expectedText={request.subject_name}
      submitLabel={t`Delete and mark done`}
      secondaryButton={
        <Button
          label={t`Reject request`}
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
        {...(request.student_id ? getStudentConsequences() : getParentAccountConsequences())}
      />
    </DeletionForm>
  );
}

function RequestHero({ request, updatedAt }: { request: AdminDeletionRequest; updatedAt: number }) {
  const guardian = request.requester_name || (request.requester_email ?? "");
  const date = formatFullDate(request.created_at);
  return (
    <HeroSurface>
      <Row isSpread wraps>
        <Text variant="overline" color="onHeroAccent">
          {request.student_id ? t`Student` : t`Parent account`}
        </Text>
        <DeadlinePill daysLeft={request.days_left} updatedAt={updatedAt} />
      </Row>
      <View>
        <Text role="heading" variant="title" color="onHero">
          {request.subject_label}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {t`Asked by ${guardian} on ${date}`}
        </Text>
      </View>
    </HeroSurface>
  );
}
