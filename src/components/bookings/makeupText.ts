import type { Makeup } from "@/services/generated/api.schemas";
import { formatDay } from "@/utils/dates";

export function describeMakeupCause({ cause, date }: Makeup): string {
  return `${cause === "excused" ? "Excused" : "Closed"} on ${formatDay(date)}`;
}
