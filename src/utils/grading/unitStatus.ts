import type { GradingStudent } from "@/services/generated/api.schemas";

import type { UnitValues } from "./schemas";

export type UnitStatus = NonNullable<UnitValues["status"]>;

/** In ascending order. */
export const UNIT_STATUSES: UnitStatus[] = ["not_started", "in_progress", "completed"];

/** Returns the status that `student` has once `unit` is published. */
export function getEffectiveStatus(unit: UnitValues, student: GradingStudent): UnitStatus {
  const priorStatus = student.prior_statuses[unit.unit_id] ?? "not_started";
  if (unit.status === null) {
    return priorStatus;
  }
  const isLower = UNIT_STATUSES.indexOf(unit.status) < UNIT_STATUSES.indexOf(priorStatus);
  return unit.is_status_class_wide && isLower ? priorStatus : unit.status;
}
