import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { isNetworkError } from "@/utils/apiError";
import { getErrorMessage } from "@/utils/errorMessages";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title: string;
  error: Error;
  isRetrying: boolean;
  onRetry: () => void;
}

export function ErrorState({ title, error, isRetrying, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={title}
      message={
        isNetworkError(error) ? t`Check your connection and try again.` : getErrorMessage(error)
      }
      action={<Button label={t`Try again`} isLoading={isRetrying} onPress={onRetry} />}
    />
  );
}
