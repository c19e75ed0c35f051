import { t } from "@lingui/core/macro";
import { useState } from "react";

import { QueryFallback } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { ResultsBody } from "@/components/learning/ResultsBody";
import { DetailSkeleton } from "@/components/states/Skeleton";
import type { Option } from "@/components/ui/Chip";
import { FilterChips } from "@/components/ui/FilterChips";
import type { StackScreenProps } from "@/navigation/types";
import { useStudentProfileQuery } from "@/queries/students";

import { FeedbackBody } from "./FeedbackBody";
import { OverviewBody } from "./OverviewBody";

const SECTION_BODIES = { overview: OverviewBody, results: ResultsBody, feedback: FeedbackBody };

type Section = keyof typeof SECTION_BODIES;

/** Shows staff the content of a parent's Home, Results and Messages. */
export function StudentProgressScreen({ route }: StackScreenProps<"StudentProgress">) {
  const [section, setSection] = useState<Section>(route.params.section ?? "overview");
  const profileQuery = useStudentProfileQuery(route.params.studentId);
  const student = profileQuery.data?.student;
  const SectionBody = SECTION_BODIES[section];
  const sectionOptions: Option<Section>[] = [
    { value: "overview", label: t`Overview` },
    { value: "results", label: t`Results` },
    { value: "feedback", label: t`Feedback` },
  ];
  return (
    <Screen
      overline={t`What parents see`}
      title={student?.name ?? t`Progress`}
      toolbar={
        <FilterChips
          aria-label={t`Section`}
          options={sectionOptions}
          value={section}
          onChange={setSection}
        />
      }
    >
      {student ? (
        <SectionBody student={student} />
      ) : (
        <QueryFallback
          query={profileQuery}
          errorTitle={t`We couldn’t load this student`}
          skeleton={<DetailSkeleton summaryHeight={170} />}
        />
      )}
    </Screen>
  );
}
