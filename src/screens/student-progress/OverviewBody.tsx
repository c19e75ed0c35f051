import { StyleSheet } from "react-native";

import { CurrentStatusCard } from "@/components/attendance/CurrentStatusCard";
import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { QueryBody } from "@/components/layout/QueryBody";
import { CourseCards } from "@/components/learning/CourseCards";
import { MonthlyReportRow } from "@/components/learning/MonthlyReportRow";
import { StudyTiles } from "@/components/learning/StudyTiles";
import { ListCard } from "@/components/ui/Card";
import { useHomeQuery } from "@/hooks/home";
import type { Student } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { getFirstName } from "@/utils/text";

export function OverviewBody({ student }: { student: Student }) {
  const query = useHomeQuery(student.id);
  return (
    <QueryBody
      query={query}
      errorTitle={`We couldn’t load ${getFirstName(student.name)}’s progress`}
    >
      {(home) => (
        <>
          <HeroSurface style={styles.hero}>
            <CurrentStatusCard status={home.current_status} />
            <StudyTiles study={home.study} />
          </HeroSurface>
          <CourseCards studentId={student.id} courses={home.courses} />
          <ListCard>
            <MonthlyReportRow studentId={student.id} />
          </ListCard>
        </>
      )}
    </QueryBody>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm, padding: spacing.sm },
});
