import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { TRACKS } from "@/components/learning/tracks";
import { DetailSkeleton } from "@/components/states/Skeleton";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useIsAdmin } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useArchiveCourse, useCourseQuery, useRestoreCourse } from "@/queries/courses";
import type { Course } from "@/services/generated/api.schemas";
import { joinDetails } from "@/utils/text";

import { ArchiveButton } from "./ArchiveButton";
import { ArchivedUnitList } from "./ArchivedUnitList";
import { UnitList } from "./UnitList";

export function CourseScreen({ navigation, route }: StackScreenProps<"Course">) {
  const isAdmin = useIsAdmin();
  const query = useCourseQuery(route.params.courseId);
  const course = query.data;
  const isEditable = isAdmin && course !== undefined && !course.archived;
  return (
    <Screen
      overline={t`Course`}
      title={course?.title ?? t`Units`}
      trailing={
        isEditable && (
          <IconButton
            icon="pencil-outline"
            aria-label={t`Edit course`}
            requiresConnection
            onPress={() => navigation.navigate("CourseForm", { course })}
          />
        )
      }
      footer={isEditable && <AddUnitButtons course={course} />}
    >
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load this course`}
        skeleton={<DetailSkeleton summaryHeight={76} />}
      >
        {(loadedCourse) => (
          <>
            <CourseSummaryCard course={loadedCourse} />
            <UnitList course={loadedCourse} isEditable={isEditable} />
            {isEditable && <ArchivedUnitList course={loadedCourse} />}
            {isAdmin && <CourseArchiveButton course={loadedCourse} />}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

function CourseSummaryCard({ course }: { course: Course }) {
  const track = TRACKS[course.track];
  const trackName = t(track.label);
  const unitCount = course.units.filter((unit) => !unit.archived).length;
  return (
    <HeroSurface>
      <Row>
        <View style={styles.summary}>
          <Text variant="overline" color="onHeroAccent">
            {t`${trackName} track`}
          </Text>
          <Text variant="title" color="onHero">
            {joinDetails(
              plural(unitCount, { one: "# unit", other: "# units" }),
              course.archived && t`Archived`,
            )}
          </Text>
        </View>
        <Icon name={track.icon} color="action" size={36} />
      </Row>
    </HeroSurface>
  );
}

function AddUnitButtons({ course }: { course: Course }) {
  const navigation = useNavigation();
  return (
    <Row wraps>
      <Button
        label={t`Paste a list`}
        variant="secondary"
        requiresConnection
        style={styles.button}
        onPress={() => navigation.navigate("PasteUnits", { course })}
      />
      <Button
        label={t`Add a unit`}
        requiresConnection
        style={styles.button}
        onPress={() => navigation.navigate("UnitForm", { course })}
      />
    </Row>
  );
}

function CourseArchiveButton({ course }: { course: Course }) {
  const archiveCourse = useArchiveCourse();
  const restoreCourse = useRestoreCourse();
  return (
    <ArchiveButton
      recordType="course"
      warning={t`No new class can take it. Students keep their results, and you can restore it later.`}
      isArchived={course.archived}
      isLoading={archiveCourse.isPending || restoreCourse.isPending}
      onArchive={() => archiveCourse.mutate(course.id)}
      onRestore={() => restoreCourse.mutate(course.id)}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  button: { flexGrow: 1 },
});
