import { StyleSheet, View } from "react-native";

import { CurrentStatusCard } from "@/components/attendance/CurrentStatusCard";
import { HeroHeader } from "@/components/layout/HeroHeader";
import { QueryBody } from "@/components/layout/QueryBody";
import { CourseCards } from "@/components/learning/CourseCards";
import { MonthlyReportRow } from "@/components/learning/MonthlyReportRow";
import { StudyTiles } from "@/components/learning/StudyTiles";
import { ConsentGuard } from "@/components/states/ConsentGuard";
import { PushDisabledBanner } from "@/components/states/PushDisabledBanner";
import { ListSkeleton, CardSkeleton } from "@/components/states/Skeleton";
import { ListCard } from "@/components/ui/Card";
import { useHomeQuery } from "@/hooks/home";
import type { Child } from "@/services/generated/api.schemas";
import { radii, spacing, useColors } from "@/theme";
import { getFirstName } from "@/utils/text";

import { ComingUpRow } from "./ComingUpRow";
import { HomeTitleBar } from "./HomeTitleBar";
import { LatestFeedbackCard } from "./LatestFeedbackCard";

export function HomeScreen() {
  return <ConsentGuard title="Home">{(child) => <ChildHome child={child} />}</ConsentGuard>;
}

function ChildHome({ child }: { child: Child }) {
  const query = useHomeQuery(child.id);
  return (
    <View style={styles.screen}>
      <HeroHeader>
        <HomeTitleBar child={child} />
        {query.data && <CurrentStatusCard status={query.data.current_status} />}
        {!query.data && !query.error && <StatusSkeleton />}
        <StudyTiles study={query.data?.study} />
      </HeroHeader>
      <QueryBody
        query={query}
        errorTitle={`We couldn’t load ${getFirstName(child.name)}’s progress`}
        skeleton={<HomeSkeleton />}
      >
        {(home) => (
          <>
            <PushDisabledBanner action="openNotices" />
            <CourseCards studentId={child.id} courses={home.courses} />
            <LatestFeedbackCard feedback={home.latest_feedback} />
            <ListCard>
              <ComingUpRow />
              <MonthlyReportRow studentId={child.id} />
            </ListCard>
          </>
        )}
      </QueryBody>
    </View>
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

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.md },
  statusSkeleton: { height: 62, borderRadius: radii.tile },
});
