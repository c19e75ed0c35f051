import { t } from "@lingui/core/macro";

import type { IconName } from "@/components/ui/Icon";
import type { AttendanceDay, CurrentStatus } from "@/services/generated/api.schemas";
import type { Tone } from "@/theme";
import { countDaysBetween, formatDay, formatDayAndTime, formatTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { getDayStyle } from "./statusStyles";

interface CurrentStatusText {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  isLive?: boolean;
}

export function describeCurrentStatus(status: CurrentStatus, today: string): CurrentStatusText {
  const nextLesson = status.next_lesson;
  if (status.today) {
    return describeToday(status.today, nextLesson && describeNextLesson(nextLesson, today));
  }
  if (nextLesson) {
    return {
      icon: "calendar-clock-outline",
      tone: "accent",
      title: describeNextLesson(nextLesson, today),
      description: nextLesson.class_name,
    };
  }
  return {
    icon: "calendar-blank-outline",
    tone: "neutral",
    title: t`No class scheduled`,
    description: t`The next class will appear here.`,
  };
}

/** Describes a `status` that was true at `knownAt`, without claiming that it still is. */
export function describeLastKnownStatus(status: CurrentStatus, knownAt: string): CurrentStatusText {
  return {
    icon: "history",
    tone: "neutral",
    title: getLastKnownTitle(status),
    description: t`Last known on ${{ dayAndTime: formatDayAndTime(knownAt) }}`,
  };
}

function getLastKnownTitle({ today: day, next_lesson: nextLesson }: CurrentStatus): string {
  if (day === null) {
    return nextLesson
      ? t`Class on ${{ dayAndTime: formatDayAndTime(nextLesson.starts_at) }}`
      : t`No class scheduled`;
  }
  if (day.left_at) {
    return t`Left at ${{ time: formatTime(day.left_at) }}`;
  }
  if (day.arrived_at) {
    return t`Arrived at ${{ time: formatTime(day.arrived_at) }}`;
  }
  return getDayStyle(day)?.label ?? t`Not checked in`;
}

function describeToday(day: AttendanceDay, nextClassText: string | null): CurrentStatusText {
  const description = nextClassText ?? day.class_name;
  if (day.left_at) {
    const title = t`Left at ${{ time: formatTime(day.left_at) }}`;
    return { icon: "exit-run", tone: "info", title, description };
  }
  if (day.arrived_at) {
    return describeArrival(day, day.arrived_at);
  }
  if (day.is_cancelled) {
    return { icon: "door-closed-lock", tone: "neutral", title: t`Closed today`, description };
  }
  if (day.status === "excused") {
    return { icon: "calendar-minus", tone: "info", title: t`Excused today`, description };
  }
  if (day.status === "absent") {
    return {
      icon: "alert-circle-outline",
      tone: "error",
      title: t`Absent today`,
      description: t`No arrival recorded for ${{ className: day.class_name }}`,
    };
  }
  return {
    icon: "clock-outline",
    tone: "accent",
    title: t`Not checked in yet`,
    description: t`${{ className: day.class_name }} started at ${{ time: formatTime(day.starts_at) }}`,
  };
}

function describeArrival(day: AttendanceDay, arrivedAt: string): CurrentStatusText {
  const time = formatTime(arrivedAt);
  const endTime = formatTime(day.ends_at);
  const arrival = day.status === "late" ? t`Arrived late ${time}` : t`Arrived ${time}`;
  if (day.phase === "ended") {
    return {
      icon: "flag-checkered",
      tone: "neutral",
      title: t`Class ended at ${endTime}`,
      description: joinDetails(arrival, t`Departure not recorded`),
    };
  }
  return {
    icon: "map-marker-check",
    tone: "success",
    title: t`At the academy`,
    description: joinDetails(arrival, t`class ends ${endTime}`),
    isLive: true,
  };
}

function describeNextLesson(lesson: AttendanceDay, today: string): string {
  const time = formatTime(lesson.starts_at);
  switch (countDaysBetween(today, lesson.date)) {
    case 0:
      return t`Next class today at ${time}`;
    case 1:
      return t`Next class tomorrow at ${time}`;
    default:
      return t`Next class ${{ day: formatDay(lesson.date) }} at ${time}`;
  }
}
