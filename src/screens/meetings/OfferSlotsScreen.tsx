import { t } from "@lingui/core/macro";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { FormSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import type { Option } from "@/components/ui/Chip";
import { useAccount, useIsAdmin } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useClassesQuery } from "@/queries/classes";
import type { CourseClass } from "@/services/generated/api.schemas";

import { OfferSlotsForm } from "./OfferSlotsForm";

export function OfferSlotsScreen({ navigation }: StackScreenProps<"OfferSlots">) {
  const account = useAccount();
  const isAdmin = useIsAdmin();
  const query = useClassesQuery();
  const teacherOptions = listTeacherOptions(query.lastData ?? []).filter(
    (option) => isAdmin || option.value === account.id,
  );
  if (teacherOptions.length > 0) {
    return <OfferSlotsForm teacherOptions={teacherOptions} />;
  }
  return (
    <Screen overline={t`Meetings`} title={t`Offer times`}>
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load the classes`}
        skeleton={<FormSkeleton />}
      >
        {() => (
          <EmptyState
            icon="timetable"
            title={isAdmin ? t`No class has a teacher yet` : t`You don’t teach a class yet`}
            message={t`Parents book meetings with the teachers of their child’s classes.`}
            action={
              isAdmin && (
                <Button label={t`Open classes`} onPress={() => navigation.navigate("Classes")} />
              )
            }
          />
        )}
      </QueryBody>
    </Screen>
  );
}

/** Lists only staff who teach a class, because no parent would see the slots of the others. */
function listTeacherOptions(classes: CourseClass[]): Option<string>[] {
  const options = new Map<string, Option<string>>();
  for (const { teacher, archived } of classes) {
    if (teacher?.is_active && !archived) {
      options.set(teacher.id, { value: teacher.id, label: teacher.display_name });
    }
  }
  return [...options.values()];
}
