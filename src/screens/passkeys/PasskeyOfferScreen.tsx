import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { closePasskeyOffer } from "@/state/sessionStore";

import { AddPasskeyButton } from "./AddPasskeyButton";

export function PasskeyOfferScreen() {
  return (
    <Screen overline="You’re signed in" title="Sign in faster" leading={null}>
      <ScrollBody>
        <EmptyState
          icon="fingerprint"
          title="Skip the code next time"
          message="A passkey signs you in with your face, fingerprint or screen lock. Codetrail never sees any of them."
          action={
            <>
              <AddPasskeyButton />
              <Button label="Not now" variant="secondary" onPress={closePasskeyOffer} />
            </>
          }
        />
        <Text variant="caption" color="textSecondary" isCentered>
          You can add or remove passkeys in Settings. E-mail codes always work too.
        </Text>
      </ScrollBody>
    </Screen>
  );
}
