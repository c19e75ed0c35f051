import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function AdminScreen() {
  return (
    <Screen title="Admin" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
