import { t } from "@lingui/core/macro";

import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useEndKioskSession } from "@/queries/keypad";

export function RevokedKioskScreen() {
  const endSession = useEndKioskSession();
  return (
    <Screen overline="Codetrail" title={t`Kiosk`} leading={null}>
      <ScrollBody>
        <EmptyState
          icon="power-plug-off-outline"
          title={t`This kiosk has been turned off`}
          message={t`Please check in or out at the desk. Staff can sign in to use this device as usual, or to set it up as a kiosk again.`}
          action={
            <Button
              label={t`Go to sign-in`}
              isLoading={endSession.isPending}
              onPress={() => endSession.mutate()}
            />
          }
        />
      </ScrollBody>
    </Screen>
  );
}
