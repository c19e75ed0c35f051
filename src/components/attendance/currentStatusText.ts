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
  const nextStart = status.next_lesson && formatLessonStart(status.next_lesson, today);
  if (status.today) {
    return describeToday(status.today, nextStart && `Next class ${nextStart}`);
  }
  if (status.next_lesson) {
    return {
      icon: "calendar-clock-outline",
      tone: "accent",
      title: `Next class ${nextStart}`,
      description: status.next_lesson.class_name,
    };
  }
  return {
    icon: "calendar-blank-outline",
    tone: "neutral",
    title: "No class scheduled",
    description: "The next class will appear here.",
  };
}

/** Describes a `status` that was true at `knownAt`, without claiming that it still is. */
export function describeLastKnownStatus(status: CurrentStatus, knownAt: string): CurrentStatusText {
  return {
    icon: "history",
    tone: "neutral",
    title: getLastKnownTitle(status),
    description: `Last known on ${formatDayAndTime(knownAt)}`,
  };
}

function getLastKnownTitle({ today: day, next_lesson: nextLesson }: CurrentStatus): string {
  if (day === null) {
    return nextLesson ? `Class on ${formatDayAndTime(nextLesson.starts_at)}` : "No class scheduled";
  }
  if (day.left_at) {
    return `Left at ${formatTime(day.left_at)}`;
  }
  if (day.arrived_at) {
    return `Arrived at ${formatTime(day.arrived_at)}`;
  }
  return getDayStyle(day)?.label ?? "Not checked in";
}

function describeToday(day: AttendanceDay, nextClassText: string | null): CurrentStatusText {
  const description = nextClassText ?? day.class_name;
  if (day.left_at) {
    const title = `Left at ${formatTime(day.left_at)}`;
    return { icon: "exit-run", tone: "info", title, description };
  }
  if (day.arrived_at) {
    return describeArrival(day, day.arrived_at);
  }
  if (day.is_cancelled) {
    return { icon: "door-closed-lock", tone: "neutral", title: "Closed today", description };
  }
  if (day.status === "excused") {
    return { icon: "calendar-minus", tone: "info", title: "Excused today", description };
  }
  if (day.status === "absent") {
    return {
      icon: "alert-circle-outline",
      tone: "error",
      title: "Absent today",
      description: `No arrival recorded for ${day.class_name}`,
    };
  }
  return {
    icon: "clock-outline",
    tone: "accent",
    title: "Not checked in yet",
    description: `${day.class_name} started at ${formatTime(day.starts_at)}`,
  };
}

function describeArrival(day: AttendanceDay, arrivedAt: string): CurrentStatusText {
  const arrival = `${day.status === "late" ? "Arrived late" : "Arrived"} ${formatTime(arrivedAt)}`;
  if (day.phase === "ended") {
    return {
      icon: "flag-checkered",
      tone: "neutral",
      title: `Class ended at ${formatTime(day.ends_at)}`,
      description: joinDetails(arrival, "Departure not recorded"),
    };
  }
  return {
    icon: "map-marker-check",
    tone: "success",
    title: "At the academy",
    description: joinDetails(arrival, `class ends ${formatTime(day.ends_at)}`),
    isLive: true,
  };
}

function formatLessonStart(lesson: AttendanceDay, today: string): string {
  const dayOffset = countDaysBetween(today, lesson.date);
  const dayName = ["today", "tomorrow"][dayOffset] ?? formatDay(lesson.date);
  return `${dayName} at ${formatTime(lesson.starts_at)}`;
}
