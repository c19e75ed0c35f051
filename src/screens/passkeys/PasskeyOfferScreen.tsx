import { t } from "@lingui/core/macro";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { closePasskeyOffer } from "@/state/sessionStore";

import { AddPasskeyButton } from "./AddPasskeyButton";

export function PasskeyOfferScreen() {
  return (
    <Screen overline={t`You’re signed in`} title={t`Sign in faster`} leading={null}>
      <ScrollBody>
        <EmptyState
          icon="fingerprint"
          title={t`Skip the code next time`}
          message={t`A passkey signs you in with your face, fingerprint or screen lock. Codetrail never sees any of them.`}
          action={
            <>
              <AddPasskeyButton />
              <Button label={t`Not now`} variant="secondary" onPress={closePasskeyOffer} />
            </>
          }
        />
        <Text variant="caption" color="textSecondary" isCentered>
          {t`You can add or remove passkeys in Settings. E-mail codes always work too.`}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
