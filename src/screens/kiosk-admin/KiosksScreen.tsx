import { t } from "@lingui/core/macro";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import type { StackScreenProps } from "@/navigation/types";
import { useKiosksQuery } from "@/queries/kiosks";

import { KioskRow } from "./KioskRow";

export function KiosksScreen({ navigation }: StackScreenProps<"Kiosks">) {
  const query = useKiosksQuery();
  return (
    <Screen
      overline={t`Self check-in`}
      title={t`Kiosks`}
      footer={
        <Button
          label={t`Use this device as a kiosk`}
          requiresConnection
          onPress={() => navigation.navigate("KioskSetup")}
        />
      }
    >
      <QueryBody query={query} errorTitle={t`We couldn’t load your kiosks`}>
        {(kiosks) =>
          kiosks.length === 0 ? (
            <EmptyState
              icon="dialpad"
              title={t`No kiosk yet`}
              message={t`Sign in on a spare phone or tablet and make it the keypad where children check themselves in.`}
            />
          ) : (
            <ListCard>
              {kiosks.map((kiosk) => (
                <KioskRow key={kiosk.id} kiosk={kiosk} updatedAt={query.updatedAt} />
              ))}
            </ListCard>
          )
        }
      </QueryBody>
    </Screen>
  );
}
