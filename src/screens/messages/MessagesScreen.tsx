import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function MessagesScreen() {
  return (
    <Screen title="Messages" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
