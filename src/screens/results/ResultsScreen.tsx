import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function ResultsScreen() {
  return (
    <Screen title="Results" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
