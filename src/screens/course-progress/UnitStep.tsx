import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import type { CourseProgressDetail, CourseStep } from "@/services/generated/api.schemas";
import { formatShortDate } from "@/utils/dates";
import { joinDetails, preventLineBreaks } from "@/utils/text";
import { formatUnitLabel, getUnitStatusLabel } from "@/utils/units";

import { getLineStyle } from "./lineStyles";
import { StepButton } from "./StepButton";
import { StepLayout } from "./StepLayout";
import type { StepMarkerProps } from "./StepMarker";
import { StepProjects } from "./StepProjects";

interface UnitStepProps {
  studentId: string;
  detail: CourseProgressDetail;
  step: CourseStep;
  index: number;
}

export function UnitStep({ studentId, detail, step, index }: UnitStepProps) {
  const navigation = useNavigation();
  const { unit, score } = step;
  const name = detail.student_name;
  const isCurrent =
    detail.is_enrolled && unit.id === detail.current_unit_id && step.status !== "completed";
  const isNext = detail.is_enrolled && !isCurrent && unit.id === detail.progress.next_unit?.id;
  return (
    <StepLayout
      index={index}
      lineAbove={getLineStyle(detail.steps[index - 1])}
      lineBelow={getLineStyle(step)}
    >
      <StepButton
        marker={getMarker(step, isCurrent)}
        statusLabel={getUnitStatusLabel(step.status)}
        title={formatUnitLabel(unit)}
        highlight={
          isCurrent ? t({ message: `${name} is here`, context: "the current unit" }) : undefined
        }
        details={joinDetails(
          isNext && t({ message: "Next", context: "the next unit" }),
          score !== null && t`Score ${score}`,
          describeDate(step),
        )}
        onPress={() => navigation.navigate("UnitDetail", { studentId, unitId: unit.id })}
      />
      <StepProjects
        // The list reuses a row for another unit, which must not inherit an open sheet.
        key={unit.id}
        projects={detail.projects.filter((project) => project.unit.id === unit.id)}
      />
    </StepLayout>
  );
}

function getMarker({ status, unit }: CourseStep, isCurrent: boolean): StepMarkerProps {
  switch (status) {
    case "completed":
      return { state: "completed", symbol: "check-bold" };
    case "in_progress":
      return { state: isCurrent ? "current" : "started", symbol: "play" };
    case "not_started":
      return { state: isCurrent ? "current" : "pending", symbol: unit.number ?? "circle-medium" };
  }
}

function describeDate({ status, reached_on }: CourseStep): string | null {
  if (reached_on === null || status === "not_started") {
    return null;
  }
  const date = preventLineBreaks(formatShortDate(reached_on));
  return status === "completed" ? date : t`Since ${date}`;
}
