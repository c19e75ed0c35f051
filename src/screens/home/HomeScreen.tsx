import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { CurrentStatusCard } from "@/components/attendance/CurrentStatusCard";
import { CollapsingHeroLayout } from "@/components/layout/CollapsingHeroLayout";
import { QueryBody } from "@/components/layout/QueryBody";
import { CourseCards } from "@/components/learning/CourseCards";
import { FinishedCourses } from "@/components/learning/FinishedCourses";
import { MonthlyReportRow } from "@/components/learning/MonthlyReportRow";
import { StatusHero } from "@/components/learning/StatusHero";
import { StudyTiles } from "@/components/learning/StudyTiles";
import { LatestProjectCard } from "@/components/projects/LatestProjectCard";
import { ConsentGuard } from "@/components/states/ConsentGuard";
import { PushDisabledBanner } from "@/components/states/PushDisabledBanner";
import { CardSkeleton, ListSkeleton } from "@/components/states/Skeleton";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { ScreenQuery } from "@/hooks/screenQuery";
import { useHasLargeText } from "@/hooks/windowSize";
import { useHomeQuery } from "@/queries/home";
import type { Child, Home } from "@/services/generated/api.schemas";
import { radii, useColors } from "@/theme";

import { HomeTitleBar } from "./HomeTitleBar";
import { HomeworkCard } from "./HomeworkCard";
import { LatestFeedbackCard } from "./LatestFeedbackCard";
import { PhotoConsentCard } from "./PhotoConsentCard";

export function HomeScreen() {
  return <ConsentGuard title={t`Home`}>{(child) => <ChildHome child={child} />}</ConsentGuard>;
}

function ChildHome({ child }: { child: Child }) {
  const query = useHomeQuery(child.id);
  // With large text, the status is in the body, because a header with it would fill the screen.
  const hasLargeText = useHasLargeText();
  return (
    <CollapsingHeroLayout
      titleBar={<HomeTitleBar child={child} />}
      details={!hasLargeText && <HeaderStatus query={query} />}
    >
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load ${{ name: child.name }}’s progress`}
        skeleton={<HomeSkeleton />}
      >
        {(home) => (
          <>
            {hasLargeText && (
              <StatusHero
                status={home.current_status}
                study={home.study}
                updatedAt={query.updatedAt}
              />
            )}
            <PushDisabledBanner action="openNotices" />
            <PhotoConsentCard child={child} />
            <CourseCards student={child} courses={home.courses} />
            <LatestProjectCard home={home} studentName={child.name} />
            {home.homework.map((homework) => (
              <HomeworkCard key={homework.id} homework={homework} />
            ))}
            <LatestFeedbackCard feedback={home.latest_feedback} />
            <ListCard>
              <ComingUpRow />
              <MonthlyReportRow studentId={child.id} />
            </ListCard>
            <FinishedCourses studentId={child.id} courses={home.finished_courses} />
          </>
        )}
      </QueryBody>
    </CollapsingHeroLayout>
  );
}

function HeaderStatus({ query }: { query: ScreenQuery<Home> }) {
  const { data: home, error, updatedAt } = query;
  return (
    <>
      {home && <CurrentStatusCard status={home.current_status} updatedAt={updatedAt} />}
      {!home && !error && <StatusSkeleton />}
      <StudyTiles study={home?.study} />
    </>
  );
}

function StatusSkeleton() {
  const colors = useColors();
  return <View style={[styles.statusSkeleton, { backgroundColor: colors.heroFill }]} />;
}

function HomeSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={4} />
      <CardSkeleton height={160} />
    </>
  );
}

function ComingUpRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      title={t`Coming up`}
      description={t`Lessons, closures and meetings`}
      leading={<IconTile icon="calendar-clock-outline" />}
      onPress={() => navigation.navigate("ComingUp")}
    />
  );
}

const styles = StyleSheet.create({
  statusSkeleton: { height: 62, borderRadius: radii.tile },
});
