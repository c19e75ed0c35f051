import { formatRelativeDay } from "@/utils/dates";
import { plural, t } from "@lingui/core/macro";

import type { DraftRow, SheetDraft } from "@/drafts/draft";
import { readResults } from "@/drafts/entryValues";
import type { SharedValues, UnitStatus, UnitValues } from "@/drafts/schemas";
import {
  buildBlankUnit,
  getEffectiveStatus,
  hasResults,
  parseCount,
  UNIT_STATUSES,
} from "@/drafts/unitValues";
import type { GradingSheet, GradingStudent, GradingUnit } from "@/services/generated/api.schemas";
import { preventLineBreaks, joinDetails } from "@/utils/text";
import { findUnitLabel, formatUnitLabel, getUnitStatusLabel } from "@/utils/units";

/** Returns, for example, "Python A · Mon 1 June". */
export function describeSheet(sheet: GradingSheet, today: string): string {
  return joinDetails(sheet.class_name, preventLineBreaks(formatRelativeDay(sheet.date, today)));
}

export function listOwnUnits(sheet: GradingSheet, student: GradingStudent): GradingUnit[] {
  return sheet.units.filter((unit) => unit.course_id === student.course_id);
}

/** Returns the status that the family sees now, without the draft. */
export function getPublishedStatus(student: GradingStudent, unitId: string): UnitStatus {
  const { units, minutes } = readResults(student.entry, unitId);
  const unit = units.find(({ unit_id }) => unit_id === unitId) ?? buildBlankUnit(unitId);
  return getEffectiveStatus(unit, student, student.entry?.unit_id === unitId && minutes !== "");
}

/** Each option counts the included students by status, as in "2 in progress · 5 completed". */
export function listClassUnitOptions({ sheet, includedRows }: SheetDraft) {
  return sheet.units.map((unit) => {
    const statuses = includedRows.map(({ student }) => getPublishedStatus(student, unit.id));
    const counts = UNIT_STATUSES.map((status) => {
      const studentCount = statuses.filter((item) => item === status).length;
      return studentCount > 0 && formatStatusCount(status, studentCount);
    });
    const description = joinDetails(hasSeveralCourses(sheet.units) && unit.course_title, ...counts);
    return { value: unit.id, label: formatUnitLabel(unit), description };
  });
}

function formatStatusCount(status: UnitStatus, studentCount: number): string {
  switch (status) {
    case "not_started":
      return t`${studentCount} not started`;
    case "in_progress":
      return t`${studentCount} in progress`;
    case "completed":
      return t`${studentCount} completed`;
  }
}

export function hasSeveralCourses(units: GradingUnit[]): boolean {
  return units.some((unit) => unit.course_id !== units[0]?.course_id);
}

export function getMainUnitStatus({ student, results }: DraftRow): UnitStatus | undefined {
  const [unit] = results.units;
  return unit && getEffectiveStatus(unit, student, results.minutes !== "");
}

/** Returns, for example, "Web · 3. Layout", or "5. Lists → 6. Functions" once it is finished. */
export function describeMainUnit(sheet: GradingSheet, row: DraftRow): string {
  const { student, results } = row;
  const unit = sheet.units.find(({ id }) => id === results.units[0]?.unit_id);
  if (unit === undefined) {
    return t`No unit`;
  }
  const unfinishedUnits = listOwnUnits(sheet, student).filter(
    ({ id }) => id !== unit.id && getPublishedStatus(student, id) !== "completed",
  );
  const nextUnit =
    unfinishedUnits.filter(({ id }) => getPublishedStatus(student, id) === "in_progress").at(-1) ??
    unfinishedUnits[0];
  if (nextUnit && getMainUnitStatus(row) === "completed") {
    return `${formatUnitLabel(unit)} → ${formatUnitLabel(nextUnit)}`;
  }
  return joinDetails(hasSeveralCourses(sheet.units) && unit.course_title, formatUnitLabel(unit));
}

/** Returns what the family gets besides the values that the row has controls for. */
export function summarizeRow(sheet: GradingSheet, row: DraftRow): string {
  const { units, minutes, xp, strengths, improvements, homework } = row.results;
  const [mainUnit, ...otherUnits] = units;
  const otherTexts = otherUnits.filter(hasResults).map((unit) => {
    const status = getUnitStatusLabel(getEffectiveStatus(unit, row.student, false));
    return `${findUnitLabel(sheet.units, unit.unit_id)} (${joinDetails(status, summarizeUnitResults(unit))})`;
  });
  return joinDetails(
    minutes && t`${minutes} min`,
    mainUnit?.score && t`Score ${{ score: mainUnit.score }}`,
    xp && t`${xp} XP`,
    ...otherTexts,
    strengths && t`Strengths: ${strengths}`,
    improvements && t`To improve: ${improvements}`,
    homework && t`Homework: ${homework}`,
  );
}

/** Returns, for example, "5. Lists · 120 min · 2 problems". */
export function summarizeSharedValues(shared: SharedValues, sheet: GradingSheet): string {
  const problemCount = shared.problems.filter(({ title }) => title.trim() !== "").length;
  return joinDetails(
    sheet.units.length > 0 && (findUnitLabel(sheet.units, shared.unit_id) ?? t`Own unit`),
    shared.status && preventLineBreaks(getUnitStatusLabel(shared.status)),
    shared.minutes !== "" && t`${{ minutes: shared.minutes }} min`,
    problemCount > 0 && plural(problemCount, { one: "# problem", other: "# problems" }),
    shared.comment !== "" && t`Comment`,
    shared.homework !== "" && t`Homework`,
  );
}

/** Returns, for example, "Score 92 · 3 of 4 correct", or "" if the unit has neither. */
export function summarizeUnitResults({ score, problems }: UnitValues): string {
  const attemptCount = problems.reduce((sum, { attempts }) => sum + parseCount(attempts), 0);
  const correctCount = problems.reduce((sum, { correct }) => sum + parseCount(correct), 0);
  return joinDetails(
    score.trim() !== "" && t`Score ${score}`,
    attemptCount > 0 && t`${correctCount} of ${attemptCount} correct`,
  );
}
