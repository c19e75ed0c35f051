import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function TodayScreen() {
  return (
    <Screen title="Today" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
