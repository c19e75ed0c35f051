import { plural, t } from "@lingui/core/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ATTENDANCE_STATUSES, getStatusStyle } from "@/components/attendance/statusStyles";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { AttendanceSummary } from "@/services/generated/api.schemas";
import { formatPercent } from "@/utils/text";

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
        <View accessible role="group" aria-label={t`Attendance rate: ${rate}`}>
          <Text variant="overline" color="accent">{t`Attendance rate`}</Text>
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
              label={formatStatusCount(status, summary[`${status}_count`])}
              tone={getStatusStyle(status).tone}
            />
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}

function formatStatusCount(
  status: (typeof ATTENDANCE_STATUSES)[number],
  lessonCount: number,
): string {
  switch (status) {
    case "present":
      return t`${lessonCount} present`;
    case "late":
      return t`${lessonCount} late`;
    case "absent":
      return t`${lessonCount} absent`;
    case "excused":
      return t`${lessonCount} excused`;
  }
}

function formatAttendedCount(summary: AttendanceSummary): string {
  const { attended_count: attendedCount, expected_count: expectedCount } = summary;
  if (expectedCount === 0) {
    return t`No classes to count`;
  }
  return plural(expectedCount, {
    one: `${attendedCount} of # class`,
    other: `${attendedCount} of # classes`,
  });
}
