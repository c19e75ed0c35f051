import { t } from "@lingui/core/macro";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { SheetDraft } from "@/drafts/draft";
import { discardDraft } from "@/drafts/store";
import { requestConfirmation } from "@/state/confirmationStore";

interface DiscardDraftButtonProps {
  sheetDraft: SheetDraft;
  onDiscard?: () => void;
}

export function DiscardDraftButton({ sheetDraft, onDiscard }: DiscardDraftButtonProps) {
  function confirmDiscard() {
    requestConfirmation({
      title: t`Discard this draft?`,
      message: t`Everything that you entered since the last publish will be lost.`,
      confirmLabel: t({ message: "Discard", context: "delete a draft" }),
      isDestructive: true,
      onConfirm() {
        discardDraft(sheetDraft);
        onDiscard?.();
      },
    });
  }

  return (
    <View>
      <Text
        variant="caption"
        color="textSecondary"
        isCentered
      >{t`Your draft is saved on this phone.`}</Text>
      <Button label={t`Discard draft`} variant="text" isCompact onPress={confirmDiscard} />
    </View>
  );
}
