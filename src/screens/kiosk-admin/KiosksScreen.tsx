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
      overline="Self check-in"
      title="Kiosks"
      footer={
        <Button
          label="Use this device as a kiosk"
          requiresConnection
          onPress={() => navigation.navigate("KioskSetup")}
        />
      }
    >
      <QueryBody query={query} errorTitle="We couldn’t load your kiosks">
        {(kiosks) =>
          kiosks.length === 0 ? (
            <EmptyState
              icon="dialpad"
              title="No kiosk yet"
              message="Sign in on a spare phone or tablet and make it the keypad where children check themselves in."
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
