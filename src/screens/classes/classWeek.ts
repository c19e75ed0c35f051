import { t } from "@lingui/core/macro";

import type { CourseClass } from "@/services/generated/api.schemas";
import { hasClassEnded, listWeekdays } from "@/utils/schedules";
import { matchesSearch } from "@/utils/search";
import { joinDetails } from "@/utils/text";

export interface WeekItem {
  id: string;
  sectionTitle: string;
  courseClass: CourseClass;
  isFirst: boolean;
  isLast: boolean;
}

/** Lists a class under each of its weekdays by time, and once at the end if it has ended. */
export function listWeekItems(
  classes: CourseClass[],
  searchText: string,
  today: string,
): WeekItem[] {
  const matches = classes.filter(({ name, course_title, teacher }) =>
    matchesSearch(joinDetails(name, course_title, teacher?.display_name), searchText),
  );
  const endedClasses = matches.filter((courseClass) => hasClassEnded(courseClass, today));
  const runningClasses = matches
    .filter((courseClass) => !hasClassEnded(courseClass, today))
    .sort((first, second) =>
      getCurrentSchedule(first).start_time.localeCompare(getCurrentSchedule(second).start_time),
    );
  const dayItems = listWeekdays().flatMap(({ name, isoWeekday }) =>
    buildSection(
      name,
      runningClasses.filter((courseClass) =>
        getCurrentSchedule(courseClass).weekdays.includes(isoWeekday),
      ),
    ),
  );
  return [...dayItems, ...buildSection(t`Finished and archived`, endedClasses)];
}

export function getCurrentSchedule(courseClass: CourseClass) {
  return courseClass.ending_schedule ?? courseClass;
}

function buildSection(sectionTitle: string, classes: CourseClass[]): WeekItem[] {
  return classes.map((courseClass, index) => ({
    id: `${sectionTitle}:${courseClass.id}`,
    sectionTitle,
    courseClass,
    isFirst: index === 0,
    isLast: index === classes.length - 1,
  }));
}
