import { t } from "@lingui/core/macro";

import { Pill } from "@/components/ui/Pill";

/** Shows staff whether a guardian has read a feedback entry or sent thanks for it. */
export function ReceiptPill({ isRead, isThanked }: { isRead: boolean; isThanked: boolean }) {
  if (isThanked) {
    return <Pill icon="heart" tone="success" label={t`Read and thanked`} />;
  }
  if (isRead) {
    return <Pill icon="check-all" tone="info" label={t`Read`} />;
  }
  return <Pill icon="email-outline" tone="neutral" label={t`Not read yet`} />;
}
