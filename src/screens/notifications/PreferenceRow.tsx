import { t } from "@lingui/core/macro";
import { Switch } from "react-native-paper";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useSetNotificationPreference } from "@/queries/notifications";
import { useIsOffline } from "@/state/connectionStore";
import { spacing } from "@/theme";

import type { Toggle } from "./preferenceSections";

export function PreferenceRow({ toggle, isEnabled }: { toggle: Toggle; isEnabled: boolean }) {
  const isOffline = useIsOffline();
  const setPreference = useSetNotificationPreference();
  return (
    <ListRow
      leading={<IconTile icon={toggle.icon} />}
      title={t(toggle.label)}
      trailing={
        <Switch
          aria-label={t(toggle.label)}
          hitSlop={spacing.md}
          value={setPreference.isPending ? setPreference.variables.enabled : isEnabled}
          disabled={isOffline}
          onValueChange={(enabled) => setPreference.mutate({ type: toggle.type, enabled })}
        />
      }
    />
  );
}
