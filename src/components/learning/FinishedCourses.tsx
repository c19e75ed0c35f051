import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { FinishedCourse } from "@/services/generated/api.schemas";
import { formatFullDate } from "@/utils/dates";
import { joinDetails } from "@/utils/text";
import { formatUnitLabel, formatUnitProgress } from "@/utils/units";

import { TimelineStep } from "./TimelineStep";

interface FinishedCoursesProps {
  studentId: string;
  courses: FinishedCourse[];
}

export function FinishedCourses({ studentId, courses }: FinishedCoursesProps) {
  if (courses.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Finished courses" />
      <ListCard>
        {courses.map((course) => (
          <FinishedCourseRow key={course.id} studentId={studentId} course={course} />
        ))}
      </ListCard>
    </>
  );
}

/** Expands to the units that the student completed. */
function FinishedCourseRow({ studentId, course }: { studentId: string; course: FinishedCourse }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { completed_units: units, percent } = course.progress;
  const rowProps = {
    leading:
      percent === 100 ? (
        <IconTile icon="check-decagram-outline" tone="success" />
      ) : (
        <IconTile icon="history" tone="neutral" />
      ),
    title: course.title,
    description: joinDetails(
      formatUnitProgress(course.progress),
      `ended ${formatFullDate(course.ended_on)}`,
    ),
  };
  if (units.length === 0) {
    return <ListRow {...rowProps} />;
  }
  return (
    <View>
      <ListRow
        {...rowProps}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={22} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        units.map((unit) => (
          <TimelineStep
            key={unit.id}
            title={formatUnitLabel(unit)}
            onPress={() => navigation.navigate("UnitDetail", { studentId, unitId: unit.id })}
          />
        ))}
    </View>
  );
}
