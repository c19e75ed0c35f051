import { msg, t } from "@lingui/core/macro";
import { Platform } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { setAppOutdated } from "@/state/connectionStore";
import { showSnackbar } from "@/state/snackbarStore";

const STORE_MESSAGES = Platform.select({
  android: {
    instruction: msg`Get the latest one from Google Play to carry on. Updating won’t sign you out, and nothing you’ve saved is lost.`,
    failure: msg`We couldn’t open Google Play. Open it and look for Codetrail.`,
  },
  default: {
    instruction: msg`Get the latest one from the App Store to carry on. Updating won’t sign you out, and nothing you’ve saved is lost.`,
    failure: msg`We couldn’t open the App Store. Open it and look for Codetrail.`,
  },
});

export function UpdateRequiredScreen() {
  const { appStore } = useAdapters();

  function openStoreListing() {
    appStore.openListing().catch(() => showSnackbar(t(STORE_MESSAGES.failure)));
  }

  return (
    <Screen title={t`Update Codetrail`} overline={t`New version`} leading={null}>
      <ScrollBody>
        <EmptyState
          icon="cellphone-arrow-down"
          title={t`This version is too old`}
          message={t(STORE_MESSAGES.instruction)}
          action={
            <>
              <Button label={t`Update now`} onPress={openStoreListing} />
              <Button label={t`Try again`} variant="text" onPress={() => setAppOutdated(false)} />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}
