import type { CourseStep } from "@/services/generated/api.schemas";

export type LineStyle = "solid" | "dotted";

/** Returns the style of the line from `step` to the step after it. */
export function getLineStyle(step: CourseStep | undefined): LineStyle | undefined {
  if (step === undefined) {
    return undefined;
  }
  return step.status === "completed" ? "solid" : "dotted";
}
