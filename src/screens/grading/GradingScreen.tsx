import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function GradingScreen() {
  return (
    <Screen title="Grading" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
