import { plural, t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";
import { Divider, ThemeProvider } from "react-native-paper";

import { Logo } from "@/components/artwork/Logo";
import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { ProjectStrip } from "@/components/sharing/ProjectStrip";
import { StatRow } from "@/components/sharing/StatRow";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAcademy } from "@/hooks/account";
import type { MonthlyMetrics, MonthlyReport, UnitLabel } from "@/services/generated/api.schemas";
import { darkTheme, spacing } from "@/theme";
import { formatDuration } from "@/utils/durations";
import { formatMonth } from "@/utils/months";
import { formatNumber } from "@/utils/text";
import { formatUnitLabel } from "@/utils/units";

import { XpChart } from "./XpChart";

const MAX_UNIT_COUNT = 10;

/** The part of the report that is shared. It holds no score, absence or comment. */
export function ReportCard({ report }: { report: MonthlyReport }) {
  const academy = useAcademy();
  const month = formatMonth(report.current.month);
  const stats = listStats(report.current);
  return (
    <ThemeProvider theme={darkTheme}>
      <HeroSurface style={styles.card}>
        <View style={styles.titles}>
          <Text variant="overline" color="onHeroAccent">
            {report.is_month_over ? t`${month} in review` : t`${month} so far`}
          </Text>
          <Text role="heading" variant="title" color="onHero">
            {getHeadline(report)}
          </Text>
        </View>
        {report.completed_units.length > 0 && <UnitPills units={report.completed_units} />}
        <ProjectStrip projects={report.projects} maxCount={3} />
        <XpChart month={report.current.month} totals={report.xp_totals} />
        {stats.length > 0 && <StatRow stats={stats} />}
        <Divider bold />
        <Row style={styles.signature}>
          <Logo size={22} />
          <Text variant="caption" color="onHeroSecondary">
            {academy.name}
          </Text>
        </Row>
      </HeroSurface>
    </ThemeProvider>
  );
}

function UnitPills({ units }: { units: UnitLabel[] }) {
  const otherCount = units.length - MAX_UNIT_COUNT;
  return (
    <Row wraps>
      {units.slice(0, MAX_UNIT_COUNT).map((unit) => (
        <Pill key={unit.id} icon="check-bold" label={formatUnitLabel(unit)} />
      ))}
      {otherCount > 0 && <Pill label={t({ message: `${otherCount} more`, context: "units" })} />}
    </Row>
  );
}

function getHeadline({ student_name: studentName, current, projects }: MonthlyReport): string {
  if (current.completed_unit_count > 0) {
    return plural(
      { unitCount: current.completed_unit_count },
      { one: `${studentName} completed # unit`, other: `${studentName} completed # units` },
    );
  }
  if (projects.length > 0) {
    return plural(
      { projectCount: projects.length },
      { one: `${studentName} built # project`, other: `${studentName} built # projects` },
    );
  }
  if (current.minutes > 0) {
    return t`${studentName} studied for ${{ duration: formatDuration(current.minutes) }}`;
  }
  return t`${studentName}’s month`;
}

/** Omits what the academy did not record. */
function listStats({ minutes, solved_count, attendance }: MonthlyMetrics) {
  const classCount = attendance.attended_count;
  return [
    minutes > 0 && { label: t`Study time`, value: formatDuration(minutes) },
    solved_count > 0 && { label: t`Solved`, value: formatNumber(solved_count) },
    classCount > 0 && {
      label: plural(classCount, { one: "Class", other: "Classes" }),
      value: formatNumber(classCount),
    },
  ].filter((stat) => stat !== false);
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: spacing.xl, paddingBottom: spacing.lg },
  titles: { gap: 2 },
  signature: { justifyContent: "center" },
});
