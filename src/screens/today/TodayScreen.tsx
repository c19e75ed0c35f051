import { t } from "@lingui/core/macro";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { HeroStatTiles } from "@/components/dashboard/StatTiles";
import { QueryList } from "@/components/layout/QueryList";
import { SectionsSkeleton } from "@/components/states/Skeleton";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useHasLargeText } from "@/hooks/windowSize";
import { useTodayQuery, useUnscheduledStudents } from "@/queries/today";
import type { Today } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

import { LessonHeading } from "./LessonHeading";
import { buildLessonItems, buildUnscheduledItems, type TodayItem } from "./listItems";
import type { SheetState } from "./sheetState";
import { StudentRow } from "./StudentRow";
import { NoLessonsState, NoMatchState } from "./TodayEmptyState";
import { TodayHeader } from "./TodayHeader";
import { TodaySheet } from "./TodaySheet";
import { UnscheduledStudentRow } from "./UnscheduledStudentRow";
import { useStableLessonOrder } from "./useStableLessonOrder";

export function TodayScreen() {
  const query = useTodayQuery();
  const [typedText, setTypedText] = useState("");
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const searchText = typedText.trim();
  const unscheduledSearch = useUnscheduledStudents(searchText);
  const { orderedLessons, freezeOrder } = useStableLessonOrder(query.data?.lessons ?? []);
  const items = [
    ...orderedLessons.flatMap((lesson) => buildLessonItems(lesson, searchText)),
    ...buildUnscheduledItems(unscheduledSearch.students, orderedLessons),
  ];
  // With large text, the counts scroll with the list instead of filling the fixed header.
  const hasLargeText = useHasLargeText();
  const hasCountsInList = hasLargeText && searchText === "" && items.length > 0;
  const countTiles = <CountTiles counts={query.data?.counts} />;

  function renderItem(item: TodayItem) {
    switch (item.kind) {
      case "lesson":
        return <LessonHeading lesson={item.lesson} onOpenSheet={setSheet} />;
      case "student":
        return <StudentRow {...item} onOpenSheet={setSheet} />;
      case "unscheduledHeading":
        return (
          <View style={styles.heading}>
            <SectionHeading title={t`No class today`} />
          </View>
        );
      case "unscheduledStudent":
        return <UnscheduledStudentRow {...item} onOpenSheet={setSheet} />;
    }
  }

  return (
    <View style={styles.screen} onTouchStart={freezeOrder}>
      <TodayHeader query={query} searchText={typedText} onSearchTextChange={setTypedText}>
        {!hasLargeText && countTiles}
      </TodayHeader>
      <TimezoneNote />
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load today’s classes`}
        skeleton={<SectionsSkeleton />}
        items={items}
        layout="plain"
        header={hasCountsInList && <HeroSurface>{countTiles}</HeroSurface>}
        renderItem={renderItem}
        emptyState={
          searchText === "" ? <NoLessonsState /> : <NoMatchState {...unscheduledSearch} />
        }
      />
      {sheet && (
        <TodaySheet
          sheet={sheet}
          lessons={orderedLessons}
          onOpenSheet={setSheet}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}

function CountTiles({ counts }: { counts: Today["counts"] | undefined }) {
  return (
    <HeroStatTiles
      stats={[
        { label: t`Here`, value: `${counts?.here ?? "—"}`, icon: "check-circle" },
        { label: t`Late`, value: `${counts?.late ?? "—"}`, icon: "clock-outline" },
        { label: t`Not here yet`, value: `${counts?.missing ?? "—"}`, icon: "account-clock" },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.md },
  heading: { paddingBottom: spacing.md },
});
