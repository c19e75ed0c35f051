import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/states/EmptyState";
import { ListSkeleton, Skeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { useIsAdmin } from "@/hooks/account";
import { getErrorMessage } from "@/utils/errorMessages";

export function NoLessonsState() {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t`No classes today`}
      message={t`A class appears here with its students on each day that it meets.`}
      action={
        isAdmin && (
          <Button label={t`Manage classes`} onPress={() => navigation.navigate("Classes")} />
        )
      }
    />
  );
}

export function NoMatchState({ isLoading, error }: { isLoading: boolean; error: Error | null }) {
  if (isLoading) {
    return (
      <Skeleton>
        <ListSkeleton rowCount={2} />
      </Skeleton>
    );
  }
  return (
    <EmptyState
      icon="account-search-outline"
      title={error ? t`Not in today’s classes` : t`No student found`}
      message={error ? getErrorMessage(error) : t`Check the spelling, or try part of the name.`}
    />
  );
}
