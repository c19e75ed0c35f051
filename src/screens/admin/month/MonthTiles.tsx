import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { HeroStatTiles } from "@/components/dashboard/StatTiles";
import type { AcademyMonth, ListMonthStudentsGroup } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatNumber, formatPercent } from "@/utils/text";

import { describeStudentGroup } from "./studentGroups";

/** The month's figures. Each opens its list. */
export function MonthTiles({ academyMonth }: { academyMonth: AcademyMonth }) {
  const navigation = useNavigation();
  const { month, totals, backlog } = academyMonth;

  function buildStat(group: ListMonthStudentsGroup, value: string) {
    const { title, icon } = describeStudentGroup(group);
    const onPress = () => navigation.navigate("MonthStudents", { month, group });
    return { label: title, icon, value, onPress };
  }

  return (
    <HeroSurface style={styles.hero}>
      <HeroStatTiles
        stats={[
          buildStat("students", formatNumber(totals.student_count)),
          buildStat("joined", formatNumber(totals.joined_count)),
          buildStat("left", formatNumber(totals.left_count)),
        ]}
      />
      <HeroStatTiles
        stats={[
          buildStat("attendance", formatPercent(totals.attendance.rate)),
          buildStat("families", formatPercent(totals.connected_percent)),
          {
            label: t`Ungraded lessons`,
            icon: "clipboard-edit-outline",
            value: formatNumber(backlog.lesson_count),
            onPress: () => navigation.navigate("UngradedLessons", { month }),
          },
        ]}
      />
    </HeroSurface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.md },
});
