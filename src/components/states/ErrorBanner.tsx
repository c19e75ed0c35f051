import { t } from "@lingui/core/macro";

import { Banner } from "@/components/ui/Banner";
import { useIsOffline } from "@/state/connectionStore";

interface ErrorBannerProps {
  message: string;
  /** True if the request found the server unreachable, so `message` is false after reconnecting. */
  isUnreachable?: boolean;
  onRetry?: () => void;
}

export function ErrorBanner({ message, isUnreachable, onRetry }: ErrorBannerProps) {
  const isOffline = useIsOffline();
  const action = onRetry && { label: t`Try again`, onPress: onRetry };
  if (isUnreachable && !isOffline) {
    return (
      <Banner
        tone="info"
        icon="cloud-check-outline"
        message={t`You’re back online. You can finish this now.`}
        action={action}
      />
    );
  }
  return <Banner tone="error" icon="alert-circle-outline" message={message} action={action} />;
}
