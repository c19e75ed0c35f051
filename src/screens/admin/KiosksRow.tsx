import { useNavigation } from "@react-navigation/native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

export function KiosksRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="dialpad" />}
      title="Kiosks"
      description="Children check themselves in"
      onPress={() => navigation.navigate("Kiosks")}
    />
  );
}
