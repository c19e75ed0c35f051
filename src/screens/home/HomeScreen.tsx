import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function HomeScreen() {
  return (
    <Screen title="Home" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
