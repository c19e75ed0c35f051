import { SettingsButton } from "@/components/layout/HeaderButtons";
import { Screen } from "@/components/layout/Screen";

export function AttendanceScreen() {
  return (
    <Screen title="Attendance" leading={null} trailing={<SettingsButton />}>
      {null}
    </Screen>
  );
}
