import { formatCount } from "@/utils/text";

import { Pill } from "./Pill";

const URGENT_DAY_COUNT = 5;

export function DeadlinePill({ daysLeft }: { daysLeft: number }) {
  return (
    <Pill
      label={formatDeadline(daysLeft)}
      tone={daysLeft > URGENT_DAY_COUNT ? "warning" : "error"}
    />
  );
}

function formatDeadline(daysLeft: number): string {
  if (daysLeft < 0) {
    return "Overdue";
  }
  return daysLeft === 0 ? "Due today" : `${formatCount(daysLeft, "day")} left`;
}
