import { t } from "@lingui/core/macro";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { FormSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import type { StackScreenProps } from "@/navigation/types";
import { useClassFormOptionsQuery } from "@/queries/classes";

import { ClassForm } from "./ClassForm";

export function ClassFormScreen({ navigation, route }: StackScreenProps<"ClassForm">) {
  const { courseClass, sourceClass } = route.params ?? {};
  const query = useClassFormOptionsQuery();
  const creationTitle = sourceClass ? t`Duplicate class` : t`New class`;
  const title = courseClass ? t`Edit class` : creationTitle;
  const options = query.lastData;

  if (options !== undefined && options.courses.length > 0) {
    return (
      <ClassForm title={title} courseClass={courseClass} sourceClass={sourceClass} {...options} />
    );
  }
  return (
    <Screen overline={t`Classes`} title={title}>
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load the courses and teachers`}
        skeleton={<FormSkeleton />}
      >
        {() => (
          <EmptyState
            icon="book-multiple-outline"
            title={t`Add a course first`}
            message={t`A class needs a course to follow.`}
            action={
              <Button
                label={t`Add a course`}
                requiresConnection
                onPress={() => navigation.navigate("CourseForm")}
              />
            }
          />
        )}
      </QueryBody>
    </Screen>
  );
}
