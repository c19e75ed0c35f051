import { useElapsedDayCount } from "@/hooks/academyTime";
import { formatCount } from "@/utils/text";

import { Pill } from "./Pill";

const URGENT_DAY_COUNT = 5;

interface DeadlinePillProps {
  /** The server's count at `updatedAt`. */
  daysLeft: number;
  updatedAt: number;
}

export function DeadlinePill({ daysLeft, updatedAt }: DeadlinePillProps) {
  const currentDaysLeft = daysLeft - useElapsedDayCount(updatedAt);
  return (
    <Pill
      label={formatDeadline(currentDaysLeft)}
      tone={currentDaysLeft > URGENT_DAY_COUNT ? "warning" : "error"}
    />
  );
}

function formatDeadline(daysLeft: number): string {
  if (daysLeft < 0) {
    return "Overdue";
  }
  return daysLeft === 0 ? "Due today" : `${formatCount(daysLeft, "day")} left`;
}
