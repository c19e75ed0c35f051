import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import type { StackScreenProps } from "@/navigation/types";
import { useClassFormOptionsQuery } from "@/queries/classes";

import { ClassForm } from "./ClassForm";

export function ClassFormScreen({ navigation, route }: StackScreenProps<"ClassForm">) {
  const { courseClass, sourceClass } = route.params ?? {};
  const query = useClassFormOptionsQuery();
  const creationTitle = sourceClass ? "Duplicate class" : "New class";
  const title = courseClass ? "Edit class" : creationTitle;
  const options = query.lastData;

  if (options !== undefined && options.courses.length > 0) {
    return (
      <ClassForm title={title} courseClass={courseClass} sourceClass={sourceClass} {...options} />
    );
  }
  return (
    <Screen overline="Classes" title={title}>
      <QueryBody query={query} errorTitle="We couldn’t load the courses and teachers">
        {() => (
          <EmptyState
            icon="book-multiple-outline"
            title="Add a course first"
            message="Every class follows one course."
            action={
              <Button
                label="Add a course"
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
