import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function StaffNoticesScreen() {
  return (
    <Screen title="Notices" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
