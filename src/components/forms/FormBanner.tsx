import { t } from "@lingui/core/macro";
import { type FieldValues, useFormState } from "react-hook-form";

import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Banner } from "@/components/ui/Banner";
import type { ApiForm } from "@/hooks/forms";
import { useIsOffline } from "@/state/connectionStore";

export interface FormBannerProps<Input extends FieldValues, Output> {
  form: ApiForm<Input, Output>;
  /** True if the screen already shows the offline banner of a query. */
  hasOfflineBanner?: boolean;
}

/** Shows a failure that belongs to no field, or the reason that submitting is disabled. */
export function FormBanner<Input extends FieldValues, Output>({
  form,
  hasOfflineBanner,
}: FormBannerProps<Input, Output>) {
  const { errors } = useFormState({ control: form.control });
  const isOffline = useIsOffline();
  const error = errors.root?.request;
  if (error?.message) {
    const isUnreachable = error.type === "unreachable";
    return (
      <ErrorBanner
        message={error.message}
        isUnreachable={isUnreachable}
        onRetry={isUnreachable ? form.submitForm : undefined}
      />
    );
  }
  if (isOffline && !hasOfflineBanner) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={t`Offline — reconnect to continue`}
      />
    );
  }
  return null;
}
