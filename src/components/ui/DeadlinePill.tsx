import { plural, t } from "@lingui/core/macro";

import { useElapsedDayCount } from "@/hooks/academyTime";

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
    return t`Overdue`;
  }
  return daysLeft === 0
    ? t`Due today`
    : plural(daysLeft, { one: "# day left", other: "# days left" });
}
