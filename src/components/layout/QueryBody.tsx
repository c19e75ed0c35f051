import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/states/EmptyState";
import { OfflineBanner } from "@/components/states/OfflineBanner";
import { QueryPlaceholder, type QueryStateProps } from "@/components/states/QueryPlaceholder";
import { Button } from "@/components/ui/Button";
import { useScreenExit } from "@/hooks/screenExit";
import { hasErrorStatus } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";

import { ScrollBody } from "./ScrollBody";

interface QueryBodyProps<Data> extends QueryStateProps<Data> {
  children: (data: Data) => ReactNode;
}

/** A scrolling body with the loading, error and offline states of `query`, and pull to refresh. */
export function QueryBody<Data>({ children, ...stateProps }: QueryBodyProps<Data>) {
  const { query } = stateProps;
  if (query.data === undefined) {
    return <QueryFallback {...stateProps} />;
  }
  return (
    <ScrollBody isRefreshing={query.isRefreshing} onRefresh={query.refreshQuery}>
      <OfflineBanner updatedAt={query.updatedAt} hasRefetchFailed={query.error !== null} />
      {children(query.data)}
    </ScrollBody>
  );
}

/** The body of a screen whose query has no data. */
export function QueryFallback({ query, errorTitle, skeleton }: QueryStateProps<unknown>) {
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  // A retry cannot load a deleted record.
  if (hasErrorStatus(query.error, [404]) && navigation.canGoBack()) {
    return (
      <ScrollBody>
        <EmptyState
          icon="text-box-remove-outline"
          title={errorTitle}
          message={getErrorMessage(query.error)}
          action={<Button label={t`Go back`} onPress={closeScreen} />}
        />
      </ScrollBody>
    );
  }
  return (
    <ScrollBody>
      <QueryPlaceholder query={query} errorTitle={errorTitle} skeleton={skeleton} />
    </ScrollBody>
  );
}
