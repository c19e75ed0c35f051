import { t } from "@lingui/core/macro";
import { useState } from "react";

import { Banner } from "@/components/ui/Banner";
import type { Child } from "@/services/generated/api.schemas";

import { PhotoConsentSheet } from "./PhotoConsentSheet";

/** Explains why no photo of `child` is shown. It renders nothing once the guardian has agreed. */
export function PhotoConsentBanner({ child }: { child: Child }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (child.photo_consent_status === "agreed") {
    return null;
  }
  return (
    <>
      <Banner
        tone="info"
        icon="camera-off-outline"
        message={t`Photos are hidden unless you allow them.`}
        action={{
          label: t({ message: "Review", context: "read the consent terms" }),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && <PhotoConsentSheet child={child} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
