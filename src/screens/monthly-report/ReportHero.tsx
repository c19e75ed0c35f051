import { View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { MonthlyReport } from "@/services/generated/api.schemas";
import { parseAcademyTime } from "@/utils/dates";
import { formatDuration } from "@/utils/durations";
import { formatCount } from "@/utils/text";
import { formatUnitLabel } from "@/utils/units";

export function ReportHero({ report, isOngoing }: { report: MonthlyReport; isOngoing: boolean }) {
  const { month, attendance } = report.current;
  return (
    <HeroSurface>
      <View>
        <Text variant="overline" color="onHeroAccent">
          {parseAcademyTime(month).format("MMMM")} {isOngoing ? "so far" : "in review"}
        </Text>
        <Text role="heading" variant="title" color="onHero">
          {getHeadline(report)}
        </Text>
        {attendance.expected_count > 0 && (
          <Text variant="caption" color="onHeroSecondary">
            Attended {attendance.attended_count} of{" "}
            {formatCount(attendance.expected_count, "class", "classes")}
          </Text>
        )}
      </View>
      {report.completed_units.length > 0 && (
        <Row wraps>
          {report.completed_units.map((unit) => (
            <Pill key={unit.id} icon="check-bold" tone="success" label={formatUnitLabel(unit)} />
          ))}
        </Row>
      )}
    </HeroSurface>
  );
}

function getHeadline({ student_name: studentName, current }: MonthlyReport): string {
  if (current.completed_unit_count > 0) {
    return `${studentName} completed ${formatCount(current.completed_unit_count, "unit")}`;
  }
  if (current.minutes > 0) {
    return `${studentName} studied for ${formatDuration(current.minutes)}`;
  }
  return `${studentName}’s month`;
}
