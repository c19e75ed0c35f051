import { useNavigation } from "@react-navigation/native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { formatCount } from "@/utils/text";

interface MeetingsRowProps {
  openSlotCount: number;
  requestCount: number;
}

export function MeetingsRow({ openSlotCount, requestCount }: MeetingsRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="calendar-account-outline" />}
      title="Meetings"
      description={formatCount(openSlotCount, "open slot")}
      badge={requestCount > 0 && <Pill tone="info" label={formatCount(requestCount, "request")} />}
      onPress={() => navigation.navigate("Meetings")}
    />
  );
}
