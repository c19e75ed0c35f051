import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { CardSkeleton, SkeletonBlock } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useToday } from "@/hooks/academyTime";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useGradeHistoryQuery } from "@/queries/grading";
import { spacing } from "@/theme";
import { formatRelativeDay } from "@/utils/dates";

import { HistoryEntryCard } from "./HistoryEntryCard";

const skeleton = (
  <>
    <SkeletonBlock height={22} width="40%" />
    <CardSkeleton height={190} />
    <CardSkeleton height={190} />
  </>
);

export function GradeHistoryScreen({ route }: StackScreenProps<"GradeHistory">) {
  const { popToScreen } = useScreenExit();
  const today = useToday();
  const query = useGradeHistoryQuery(route.params);
  const entries = query.data;
  const items = entries?.map((entry, index) => ({
    id: entry.id,
    entry,
    isFirstOfDate: entry.date !== entries[index - 1]?.date,
  }));
  const firstEntry = entries?.[0];
  const isStudentHistory = route.params.studentId !== undefined;
  const subject = isStudentHistory ? firstEntry?.student_name : firstEntry?.class_name;

  return (
    <Screen
      title={t({ message: "History", context: "published grades" })}
      overline={subject ?? t`Grading`}
    >
      <QueryList
        query={query}
        newItemLabel={t`New results`}
        errorTitle={t`We couldn’t load the history`}
        skeleton={skeleton}
        layout="cards"
        items={items}
        renderItem={({ entry, isFirstOfDate }) => (
          <View style={styles.item}>
            {isFirstOfDate && <SectionHeading title={formatRelativeDay(entry.date, today)} />}
            <HistoryEntryCard entry={entry} showsClass={isStudentHistory} />
          </View>
        )}
        emptyState={
          <EmptyState
            icon="history"
            title={t`Nothing published yet`}
            message={t`Published results and feedback appear here, where you can edit or delete them.`}
            action={
              <Button
                label={t`Open Grading`}
                onPress={() => popToScreen("Tabs", { screen: "Grading" })}
              />
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
