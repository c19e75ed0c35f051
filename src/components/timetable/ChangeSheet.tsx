import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Sheet } from "@/components/ui/Sheet";
import type { TimetableChange } from "@/services/generated/api.schemas";

import { ChangePreview } from "./ChangePreview";

export interface ChangeSheetText {
  overline?: string;
  title: string;
  /** Shown above the change. */
  introduction?: ReactNode;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface ChangeSheetProps extends ChangeSheetText {
  change: TimetableChange;
  isSaving: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ChangeSheet({
  overline,
  title,
  introduction,
  confirmLabel,
  isDestructive,
  change,
  isSaving,
  onAnswer,
}: ChangeSheetProps) {
  return (
    <Sheet overline={overline} title={title} onClose={() => onAnswer(false)}>
      {introduction}
      <SectionHeading title={t`What will change`} />
      <ChangePreview change={change} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        requiresConnection
        isLoading={isSaving}
        onPress={() => onAnswer(true)}
      />
    </Sheet>
  );
}
