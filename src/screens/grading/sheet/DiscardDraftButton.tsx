import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { GradingSheet } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { discardDraft } from "@/state/gradingStore";

export function DiscardDraftButton({ sheet }: { sheet: GradingSheet }) {
  function confirmDiscard() {
    requestConfirmation({
      title: "Discard this draft?",
      message: "Everything that you entered since the last publish will be lost.",
      confirmLabel: "Discard",
      isDestructive: true,
      onConfirm: () => discardDraft(sheet),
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
