import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function ParentNoticesScreen() {
  return (
    <Screen title="Notices" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
