import { t } from "@lingui/core/macro";

import type { Makeup } from "@/services/generated/api.schemas";
import { formatDay } from "@/utils/dates";

export function describeMakeupCause({ cause, date }: Makeup): string {
  const day = formatDay(date);
  return cause === "excused" ? t`Excused on ${day}` : t`Closed on ${day}`;
}
