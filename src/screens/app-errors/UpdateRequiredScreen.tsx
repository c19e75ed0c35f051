import { Platform } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { setAppOutdated } from "@/state/connectionStore";
import { showSnackbar } from "@/state/snackbarStore";

const STORE_NAME = Platform.OS === "android" ? "Google Play" : "the App Store";

export function UpdateRequiredScreen() {
  const { appStore } = useAdapters();

  function openStoreListing() {
    appStore
      .openListing()
      .catch(() => showSnackbar(`We couldn’t open ${STORE_NAME}. Open it and look for Codetrail.`));
  }

  return (
    <Screen title="Update Codetrail" overline="New version" leading={null}>
      <ScrollBody>
        <EmptyState
          icon="cellphone-arrow-down"
          title="This version is too old"
          message={`Get the latest one from ${STORE_NAME} to carry on. Updating won’t sign you out, and nothing you’ve saved is lost.`}
          action={
            <>
              <Button label="Update now" onPress={openStoreListing} />
              <Button label="Try again" variant="text" onPress={() => setAppOutdated(false)} />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}
