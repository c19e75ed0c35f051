import type { ReactNode } from "react";
import { View } from "react-native";

import { ATTENDANCE_STATUSES, STATUS_STYLES } from "@/components/attendance/statusStyles";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { AttendanceSummary } from "@/services/generated/api.schemas";
import { formatCount, formatPercent } from "@/utils/text";

interface RateCardProps {
  summary: AttendanceSummary;
  children?: ReactNode;
}

export function RateCard({ summary, children }: RateCardProps) {
  const rate = formatPercent(summary.rate);
  const recordedStatuses = ATTENDANCE_STATUSES.filter((status) => summary[`${status}_count`] > 0);
  return (
    <Card>
      <Row isSpread wraps>
        <View accessible role="group" aria-label={`Attendance rate: ${rate}`}>
          <Text variant="overline" color="accent">
            Attendance rate
          </Text>
          <Text variant="display">{rate}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {formatAttendedCount(summary)}
        </Text>
      </Row>
      {recordedStatuses.length > 0 && (
        <Row wraps>
          {recordedStatuses.map((status) => (
            <Pill
              key={status}
              label={`${summary[`${status}_count`]} ${status}`}
              tone={STATUS_STYLES[status].tone}
            />
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}

function formatAttendedCount({ attended_count, expected_count }: AttendanceSummary): string {
  if (expected_count === 0) {
    return "No classes to count";
  }
  return `${attended_count} of ${formatCount(expected_count, "class", "classes")}`;
}
