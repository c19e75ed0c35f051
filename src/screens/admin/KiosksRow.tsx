import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

export function KiosksRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="dialpad" />}
      title={t`Kiosks`}
      description={t`Children check themselves in`}
      onPress={() => navigation.navigate("Kiosks")}
    />
  );
}
