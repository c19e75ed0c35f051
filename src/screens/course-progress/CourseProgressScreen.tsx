import { t } from "@lingui/core/macro";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { useHasLargeText, useIsNarrowWindow } from "@/hooks/windowSize";
import type { StackScreenProps } from "@/navigation/types";
import { useCourseProgressQuery } from "@/queries/progress";
import type { CourseProgressDetail } from "@/services/generated/api.schemas";

import { CertificateStep } from "./CertificateStep";
import { ProgressSummary } from "./ProgressSummary";
import { StepsSkeleton } from "./StepsSkeleton";
import { UnitStep } from "./UnitStep";

export function CourseProgressScreen({ route }: StackScreenProps<"CourseProgress">) {
  const { studentId, courseId } = route.params;
  const query = useCourseProgressQuery(studentId, courseId);
  const detail = query.data;
  const precedingStepCount = usePrecedingStepCount();
  const hasSteps = detail !== undefined && detail.steps.length > 0;
  return (
    <Screen
      title={detail?.course_title ?? t`Trail`}
      overline={detail && t`${{ name: detail.student_name }}’s trail`}
      toolbar={hasSteps && <ProgressSummary detail={detail} />}
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load this trail`}
        skeleton={<StepsSkeleton />}
        layout="plain"
        items={detail?.steps.map((step, index) => ({ id: step.unit.id, detail, step, index }))}
        initialIndex={detail && Math.max(0, getCurrentIndex(detail) - precedingStepCount)}
        renderItem={(item) => (
          <UnitStep
            studentId={studentId}
            detail={item.detail}
            step={item.step}
            index={item.index}
          />
        )}
        footer={hasSteps && <CertificateStep {...route.params} detail={detail} />}
        emptyState={
          <EmptyState
            icon="map-marker-path"
            title={t`No units yet`}
            message={t`The trail appears once the academy adds units to this course.`}
          />
        }
      />
    </Screen>
  );
}

/** Returns how many steps fit above the current one without pushing it out of view. */
function usePrecedingStepCount(): number {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  if (hasLargeText) {
    return 0;
  }
  return isNarrow ? 2 : 4;
}

function getCurrentIndex({ steps, current_unit_id }: CourseProgressDetail): number {
  return steps.findIndex((step) => step.unit.id === current_unit_id);
}
