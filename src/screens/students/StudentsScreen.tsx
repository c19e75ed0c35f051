import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function StudentsScreen() {
  return (
    <Screen title="Students" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
