import { useNavigation } from "@react-navigation/native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

/** The entry to Coming up on Home. */
export function ComingUpRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      title="Coming up"
      description="Lessons, closures and meetings"
      leading={<IconTile icon="calendar-clock-outline" />}
      onPress={() => navigation.navigate("ComingUp")}
    />
  );
}
