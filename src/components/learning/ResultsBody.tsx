import { plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { QueryBody } from "@/components/layout/QueryBody";
import { EmptyState } from "@/components/states/EmptyState";
import { CardSkeleton, ListSkeleton, TilesSkeleton } from "@/components/states/Skeleton";
import { FilterChips } from "@/components/ui/FilterChips";
import { useResultsQuery } from "@/queries/progress";
import type { CourseResults } from "@/services/generated/api.schemas";
import type { NamedStudent } from "@/utils/students";
import { joinDetails } from "@/utils/text";

import { CourseResultsView } from "./CourseResultsView";

export function ResultsBody({ student }: { student: NamedStudent }) {
  const query = useResultsQuery(student.id);
  return (
    <QueryBody
      query={query}
      errorTitle={t`We couldn’t load ${{ name: student.name }}’s results`}
      skeleton={<ResultsSkeleton />}
    >
      {(courses) => <ResultsByCourse student={student} courses={courses} />}
    </QueryBody>
  );
}

function ResultsByCourse({
  student,
  courses,
}: {
  student: NamedStudent;
  courses: CourseResults[];
}) {
  const [selectedCourseId, setSelectedCourseId] = useState<string>();
  const course = courses.find(({ id }) => id === selectedCourseId) ?? courses[0];
  if (course === undefined) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t`No results yet`}
        message={t`Scores and solved problems appear here as soon as the teacher records them.`}
      />
    );
  }
  return (
    <>
      {courses.length > 1 && (
        <FilterChips
          aria-label={t`Course`}
          options={courses.map(createCourseOption)}
          value={course.id}
          onChange={setSelectedCourseId}
        />
      )}
      <CourseResultsView student={student} course={course} />
    </>
  );
}

function createCourseOption({ id, title, unit_results: results }: CourseResults) {
  const weakUnitCount = results.filter((result) => result.weak_reason !== null).length;
  const weakUnitSummary =
    weakUnitCount > 0 && plural(weakUnitCount, { one: "# weak unit", other: "# weak units" });
  return { value: id, label: joinDetails(title, weakUnitSummary) };
}

export function ResultsSkeleton() {
  return (
    <>
      <TilesSkeleton />
      <CardSkeleton height={170} />
      <ListSkeleton rowCount={4} />
    </>
  );
}
