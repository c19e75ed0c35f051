import type { GradingSheet, GradingStudent, GradingUnit } from "@/services/generated/api.schemas";

import type { SharedValues } from "./schemas";

export function listOwnUnits(sheet: GradingSheet, student: GradingStudent): GradingUnit[] {
  return sheet.units.filter((unit) => unit.course_id === student.course_id);
}

/** Returns `unitId`, or the student's current unit if `unitId` is in another course. */
export function getOwnUnitId(sheet: GradingSheet, student: GradingStudent, unitId: string | null) {
  const unit = sheet.units.find(({ id }) => id === unitId);
  return unit && unit.course_id !== student.course_id ? student.current_unit_id : unitId;
}

/** The shared unit, status and problems reach only the students who take that unit's course. */
export function getApplicableValues(
  sheet: GradingSheet,
  student: GradingStudent,
  shared: SharedValues,
): SharedValues {
  const unitId = getOwnUnitId(sheet, student, shared.unitId);
  return unitId === shared.unitId ? shared : { ...shared, unitId, status: null, problems: [] };
}
