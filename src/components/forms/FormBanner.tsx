import { type FieldValues, useFormState } from "react-hook-form";

import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Banner } from "@/components/ui/Banner";
import type { ApiForm } from "@/hooks/forms";
import { useIsOffline } from "@/state/connectionStore";

/** Shows a failure that belongs to no field, or the reason that submitting is disabled. */
export function FormBanner<Input extends FieldValues, Output>({
  form,
}: {
  form: ApiForm<Input, Output>;
}) {
  const { errors } = useFormState({ control: form.control });
  const isOffline = useIsOffline();
  const error = errors.root?.request;
  if (error?.message) {
    return (
      <ErrorBanner
        message={error.message}
        onRetry={error.type === "unreachable" ? form.submit : undefined}
      />
    );
  }
  if (isOffline) {
    return (
      <Banner tone="warning" icon="cloud-off-outline" message="Offline — reconnect to continue" />
    );
  }
  return null;
}
