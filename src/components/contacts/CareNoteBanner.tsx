import { t } from "@lingui/core/macro";

import { Banner } from "@/components/ui/Banner";

export function CareNoteBanner({ text, onEdit }: { text: string; onEdit?: () => void }) {
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={text}
      action={onEdit && { label: t`Edit`, onPress: onEdit }}
    />
  );
}
