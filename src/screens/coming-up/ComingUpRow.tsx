import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

/** The entry to Coming up on Home. */
export function ComingUpCard() {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        title="Coming up"
        description="Lessons, closures and meetings"
        leading={<IconTile icon="calendar-clock-outline" />}
        onPress={() => navigation.navigate("ComingUp")}
      />
    </ListCard>
  );
}
