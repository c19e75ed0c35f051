import { t } from "@lingui/core/macro";

import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Banner } from "@/components/ui/Banner";
import { useIsOffline } from "@/state/connectionStore";
import { getErrorMessage } from "@/utils/errorMessages";

/** Shows why the last request failed, or why the buttons are disabled. */
export function RequestBanner({ error }: { error?: Error | null }) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <Banner tone="warning" icon="cloud-off-outline" message={t`Offline — reconnect to import`} />
    );
  }
  if (error) {
    return <ErrorBanner message={getErrorMessage(error)} />;
  }
  return null;
}
