import { t } from "@lingui/core/macro";
import { useState } from "react";

import { SearchInput } from "@/components/forms/SearchInput";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { SectionsSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { useToday } from "@/hooks/academyTime";
import type { StackScreenProps } from "@/navigation/types";
import { useClassesQuery } from "@/queries/classes";

import { listWeekItems } from "./classWeek";
import { ClassWeekRow } from "./ClassWeekRow";

export function ClassesScreen({ navigation }: StackScreenProps<"Classes">) {
  const query = useClassesQuery();
  const today = useToday();
  const [searchText, setSearchText] = useState("");
  const hasNoClasses = query.data?.length === 0;
  return (
    <Screen
      overline={t({ message: "Admin", context: "tab" })}
      title={t`Classes`}
      toolbar={
        !hasNoClasses && (
          <SearchInput
            label={t`Search class, course or teacher`}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      footer={
        <Button
          label={t`Add a class`}
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate("ClassForm")}
        />
      }
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the classes`}
        skeleton={<SectionsSkeleton />}
        items={query.data && listWeekItems(query.data, searchText, today)}
        layout="plain"
        renderItem={(item) => <ClassWeekRow item={item} today={today} />}
        emptyState={
          hasNoClasses ? (
            <EmptyState
              icon="timetable"
              title={t`No classes yet`}
              message={t`Add a class with its days and times, and its lessons appear on Today.`}
            />
          ) : (
            <EmptyState
              icon="magnify"
              title={t`No class found`}
              message={t`Try the name of a class, a course or a teacher.`}
              action={
                <Button label={t`Show all`} variant="secondary" onPress={() => setSearchText("")} />
              }
            />
          )
        }
      />
    </Screen>
  );
}
