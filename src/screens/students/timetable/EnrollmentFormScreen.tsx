import { t } from "@lingui/core/macro";

import { QueryFallback } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { FormSkeleton } from "@/components/states/Skeleton";
import type { StackScreenProps } from "@/navigation/types";
import { useEnrollmentOptionsQuery } from "@/queries/enrollments";

import { EnrollmentForm } from "./EnrollmentForm";

export function EnrollmentFormScreen({ route }: StackScreenProps<"EnrollmentForm">) {
  const { student, enrollment } = route.params;
  const query = useEnrollmentOptionsQuery();
  const title = enrollment ? t`Change class` : t`Enrol in a class`;
  if (query.lastData !== undefined) {
    return (
      <EnrollmentForm title={title} student={student} enrollment={enrollment} {...query.lastData} />
    );
  }
  return (
    <Screen overline={student.name} title={title}>
      <QueryFallback
        query={query}
        errorTitle={t`We couldn’t load the classes and courses`}
        skeleton={<FormSkeleton />}
      />
    </Screen>
  );
}
