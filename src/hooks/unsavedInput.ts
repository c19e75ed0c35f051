import { t } from "@lingui/core/macro";
import { useNavigation, usePreventRemove } from "@react-navigation/native";

import { requestConfirmation } from "@/state/confirmationStore";

/** Asks for confirmation before the screen closes while `hasUnsavedInput` is true. */
export function useUnsavedInputPrompt(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    requestConfirmation({
      title: t`Discard your changes?`,
      message: t`What you entered here has not been saved.`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });
}
