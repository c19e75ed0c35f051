import { t } from "@lingui/core/macro";

import type { ReportedLesson } from "@/services/generated/api.schemas";
import { formatDayAndTime } from "@/utils/dates";

/** Returns null while the report awaits an answer. */
export function describeReportAnswer({ state, day }: ReportedLesson): string | null {
  if (day.move) {
    return t`Moved to ${{ dayAndTime: formatDayAndTime(day.move.starts_at) }}`;
  }
  if (state === "waiting") {
    return null;
  }
  return state === "excused" ? t`Excused` : t`Not excused`;
}
