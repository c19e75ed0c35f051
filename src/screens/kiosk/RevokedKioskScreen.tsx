import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { useEndKioskSession } from "@/queries/keypad";

export function RevokedKioskScreen() {
  const endSession = useEndKioskSession();
  return (
    <Screen overline="Codetrail" title="Kiosk" leading={null}>
      <ScrollBody>
        <EmptyState
          icon="power-plug-off-outline"
          title="This kiosk has been turned off"
          message="Please check in or out at the desk. Staff can sign in to use this device as usual, or to set it up as a kiosk again."
          action={
            <Button
              label="Go to sign-in"
              isLoading={endSession.isPending}
              onPress={() => endSession.mutate()}
            />
          }
        />
      </ScrollBody>
    </Screen>
  );
}
