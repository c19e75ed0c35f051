import { t } from "@lingui/core/macro";

import { QueryBody } from "@/components/layout/QueryBody";
import { CourseCards } from "@/components/learning/CourseCards";
import { FinishedCourses } from "@/components/learning/FinishedCourses";
import { MonthlyReportRow } from "@/components/learning/MonthlyReportRow";
import { StatusHero } from "@/components/learning/StatusHero";
import { LatestProjectCard } from "@/components/projects/LatestProjectCard";
import { DetailSkeleton } from "@/components/states/Skeleton";
import { ListCard } from "@/components/ui/Card";
import { useHomeQuery } from "@/queries/home";
import type { Student } from "@/services/generated/api.schemas";

export function OverviewBody({ student }: { student: Student }) {
  const query = useHomeQuery(student.id);
  return (
    <QueryBody
      query={query}
      errorTitle={t`We couldn’t load ${{ name: student.name }}’s progress`}
      skeleton={<DetailSkeleton summaryHeight={170} />}
    >
      {(home) => (
        <>
          <StatusHero status={home.current_status} study={home.study} updatedAt={query.updatedAt} />
          <CourseCards student={student} courses={home.courses} />
          <LatestProjectCard home={home} studentName={student.name} />
          <ListCard>
            <MonthlyReportRow studentId={student.id} />
          </ListCard>
          <FinishedCourses studentId={student.id} courses={home.finished_courses} />
        </>
      )}
    </QueryBody>
  );
}
