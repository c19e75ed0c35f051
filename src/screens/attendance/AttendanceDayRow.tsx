import { t } from "@lingui/core/macro";

import { describeKioskSource } from "@/components/attendance/kioskSourceText";
import { getDayStyle, isAttendedStatus } from "@/components/attendance/statusStyles";
import { getBookingLabel } from "@/components/bookings/bookingRequests";
import { DateBadge } from "@/components/ui/DateBadge";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { useLastKnownTime } from "@/hooks/academyTime";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import { formatDayAndTime, formatTime, formatTimeRange } from "@/utils/dates";
import { joinDetails, joinLines } from "@/utils/text";

interface AttendanceDayRowProps {
  day: AttendanceDay;
  updatedAt: number;
  /** Whether a guardian has reported an absence for the day. */
  isReported?: boolean;
  /** Says what `onPress` does. */
  hint?: string;
  onPress?: () => void;
}

export function AttendanceDayRow({
  day,
  updatedAt,
  isReported,
  hint,
  onPress,
}: AttendanceDayRowProps) {
  const lastKnownTime = useLastKnownTime(updatedAt);
  return (
    <ListRow
      leading={<DateBadge date={day.date} overline="weekday" />}
      title={getTitle(day)}
      description={joinLines(getDescription(day, lastKnownTime), hint)}
      badge={renderStatus(day) ?? (isReported && <Pill label={t`Absence reported`} tone="info" />)}
      onPress={onPress}
    />
  );
}

function renderStatus(day: AttendanceDay) {
  const style = getDayStyle(day);
  if (style && day.status === "late" && day.arrived_at) {
    return <Pill {...style} label={t`Late ${{ time: formatTime(day.arrived_at) }}`} />;
  }
  return style && <Pill {...style} />;
}

function getTitle(day: AttendanceDay): string {
  if (day.arrived_at) {
    return day.left_at
      ? formatTimeRange(day.arrived_at, day.left_at)
      : t`Arrived ${{ time: formatTime(day.arrived_at) }}`;
  }
  if (day.move) {
    return t`To ${{ dayAndTime: formatDayAndTime(day.move.starts_at) }}`;
  }
  if (day.is_cancelled && !isAttendedStatus(day.status)) {
    return t({ message: "No class", context: "cancelled lesson" });
  }
  switch (day.status) {
    case "absent":
      return t`No arrival`;
    case "excused":
      return day.note || t`Excused absence`;
    case null:
      return day.phase === "upcoming"
        ? t`Starts ${{ time: formatTime(day.starts_at) }}`
        : t`Not recorded`;
    default:
      return t`Times not recorded`;
  }
}

function getDescription(day: AttendanceDay, lastKnownTime: string | null): string {
  const presenceText = lastKnownTime
    ? t`In class at ${{ time: formatTime(lastKnownTime) }}`
    : t`In class now`;
  const departureText = day.phase === "ended" ? t`Departure not recorded` : presenceText;
  const isNoteInTitle = day.status === "excused" && !day.is_cancelled && !day.move;
  const isDepartureMissing = day.arrived_at !== null && day.left_at === null;
  return joinLines(
    joinDetails(
      isDepartureMissing ? departureText : day.class_name,
      day.booking && getBookingLabel(day.booking.kind),
    ),
    describeKioskSource(day),
    !isNoteInTitle && day.note,
  );
}
