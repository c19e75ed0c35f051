import { t } from "@lingui/core/macro";
import { View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { DetailSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { StackScreenProps } from "@/navigation/types";
import { useMonthStudentsQuery } from "@/queries/academyMonth";
import { formatMonth } from "@/utils/months";

import { MonthStudentRow } from "./MonthStudentRow";
import { describeStudentGroup } from "./studentGroups";

export function MonthStudentsScreen({ navigation, route }: StackScreenProps<"MonthStudents">) {
  const { month, group } = route.params;
  const { title, icon, formatSummary, explanation, emptyTitle } = describeStudentGroup(group);
  const query = useMonthStudentsQuery(month, group);
  const { totals, students } = query.data ?? {};

  const header = totals && students?.length !== 0 && (
    <HeroSurface>
      <View>
        <Text role="heading" variant="title" color="onHero">
          {formatSummary(totals)}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {explanation}
        </Text>
      </View>
      {group === "families" && totals.connected_count < totals.student_count && (
        <Button label={t`Invite parents`} onPress={() => navigation.navigate("Invitations")} />
      )}
    </HeroSurface>
  );
  return (
    <Screen overline={formatMonth(month)} title={title}>
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the students`}
        skeleton={<DetailSkeleton summaryHeight={96} />}
        items={students}
        layout="rows"
        header={header}
        renderItem={(student) => <MonthStudentRow student={student} month={month} group={group} />}
        emptyState={<EmptyState icon={icon} title={emptyTitle} message={explanation} />}
      />
    </Screen>
  );
}
