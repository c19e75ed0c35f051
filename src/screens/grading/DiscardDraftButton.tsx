import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { requestConfirmation } from "@/state/confirmationStore";
import { discardDraft } from "@/state/gradingStore";
import type { SheetDraft } from "@/utils/grading/draft";

interface DiscardDraftButtonProps {
  sheetDraft: SheetDraft;
  onDiscard?: () => void;
}

export function DiscardDraftButton({ sheetDraft, onDiscard }: DiscardDraftButtonProps) {
  function confirmDiscard() {
    requestConfirmation({
      title: "Discard this draft?",
      message: "Everything that you entered since the last publish will be lost.",
      confirmLabel: "Discard",
      isDestructive: true,
      onConfirm() {
        discardDraft(sheetDraft);
        onDiscard?.();
      },
    });
  }

  return (
    <View>
      <Text variant="caption" color="textSecondary" isCentered>
        Your draft is saved on this phone.
      </Text>
      <Button label="Discard draft" variant="text" isCompact onPress={confirmDiscard} />
    </View>
  );
}
