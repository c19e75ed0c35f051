import { t } from "@lingui/core/macro";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { ErrorState } from "@/components/states/ErrorState";
import { DetailSkeleton, Skeleton } from "@/components/states/Skeleton";
import { SignOutButton } from "@/components/ui/SignOutButton";

interface AccountLoadingScreenProps {
  error: Error | null;
  onRetry: () => void;
}

export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps) {
  return (
    <Screen title="Codetrail" leading={null}>
      <ScrollBody>
        {error ? (
          <>
            <ErrorState
              title={t`We couldn’t load your account`}
              error={error}
              isRetrying={false}
              onRetry={onRetry}
            />
            <SignOutButton />
          </>
        ) : (
          <Skeleton>
            <DetailSkeleton summaryHeight={150} />
          </Skeleton>
        )}
      </ScrollBody>
    </Screen>
  );
}
