import { t } from "@lingui/core/macro";
import { useState } from "react";

import { ListCard } from "@/components/ui/Card";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { TodayLesson, TodayStudent } from "@/services/generated/api.schemas";
import { formatTime, formatTimeRange } from "@/utils/dates";

import { LessonOptionRow } from "./LessonOptionRow";

interface LessonChoiceSheetProps {
  student: TodayStudent;
  ownLesson: TodayLesson;
  lessons: TodayLesson[];
  onClose: () => void;
}

/** Asks which lesson a student joins who arrives long before, or after, their own. */
export function LessonChoiceSheet({
  student,
  ownLesson,
  lessons,
  onClose,
}: LessonChoiceSheetProps) {
  const [isStaying, setIsStaying] = useState(false);
  const isEarly = ownLesson.phase === "upcoming";
  const timeRange = formatTimeRange(ownLesson.starts_at, ownLesson.ends_at);
  const openLessons = lessons.filter((lesson) => !lesson.is_cancelled && lesson.phase !== "ended");
  const otherLessons = openLessons.filter(
    (lesson) => !isEarly || lesson.starts_at < ownLesson.starts_at,
  );

  function getReplacedLesson(lesson: TodayLesson) {
    const isOnRoster = lesson.students.some(({ id }) => id === student.id);
    return isEarly && !isStaying && !isOnRoster ? ownLesson : undefined;
  }

  return (
    <Sheet overline={student.name} title={t`Which class?`} onClose={onClose}>
      <Text color="textSecondary">
        {t`Their own class is ${timeRange}. Choose the one to check them in to.`}
      </Text>
      {isEarly && (
        <OptionRow
          role="checkbox"
          label={t`They also stay for the ${{ time: formatTime(ownLesson.starts_at) }} class`}
          isSelected={isStaying}
          onPress={() => setIsStaying(!isStaying)}
        />
      )}
      <ListCard>
        {otherLessons.map((lesson) => (
          <LessonOptionRow
            key={lesson.id}
            lesson={lesson}
            student={student}
            replacedLesson={getReplacedLesson(lesson)}
            onClose={onClose}
          />
        ))}
        <LessonOptionRow lesson={ownLesson} student={student} onClose={onClose} />
      </ListCard>
    </Sheet>
  );
}
