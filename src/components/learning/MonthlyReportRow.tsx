import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/hooks/academyTime";
import { getMonth } from "@/utils/months";

export function MonthlyReportRow({ studentId }: { studentId: string }) {
  const navigation = useNavigation();
  const month = getMonth(useToday());
  return (
    <ListRow
      leading={<IconTile icon="file-chart-outline" />}
      title={t`Monthly report`}
      description={t`Progress, attendance and highlights`}
      onPress={() => navigation.navigate("MonthlyReport", { studentId, month })}
    />
  );
}
