import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";

interface MeetingsRowProps {
  openSlotCount: number;
  requestCount: number;
}

export function MeetingsRow({ openSlotCount, requestCount }: MeetingsRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="calendar-account-outline" />}
      title={t`Meetings`}
      description={plural(openSlotCount, { one: "# open slot", other: "# open slots" })}
      badge={
        requestCount > 0 && (
          <Pill
            tone="info"
            label={plural(requestCount, { one: "# request", other: "# requests" })}
          />
        )
      }
      onPress={() => navigation.navigate("Meetings")}
    />
  );
}
