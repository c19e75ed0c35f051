import { t } from "@lingui/core/macro";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { useBookLesson } from "@/queries/bookings";
import { useCheckIn } from "@/queries/checkIns";
import type { TodayLesson } from "@/services/generated/api.schemas";
import { formatTime, formatTimeRange } from "@/utils/dates";
import type { NamedStudent } from "@/utils/students";
import { joinDetails } from "@/utils/text";

interface LessonOptionRowProps {
  lesson: TodayLesson;
  student: NamedStudent;
  /** The student's own lesson, if it moves to `lesson` before the check-in. */
  replacedLesson?: TodayLesson;
  onClose: () => void;
}

/** Checks the student in to `lesson`. */
export function LessonOptionRow({
  lesson,
  student,
  replacedLesson,
  onClose,
}: LessonOptionRowProps) {
  const { recordCheckIn, isArriving } = useCheckIn(lesson.id, student);
  const recordArrival = () => recordCheckIn("arrival", { onSuccess: onClose });
  const moveLesson = useBookLesson(student.id, recordArrival);

  function handlePress() {
    if (replacedLesson) {
      moveLesson.mutate({
        kind: "moved",
        lesson_id: lesson.id,
        original_lesson_id: replacedLesson.id,
      });
    } else {
      recordArrival();
    }
  }

  return (
    <ListRow
      leading={<IconTile icon="account-plus-outline" />}
      title={lesson.class_name}
      description={joinDetails(
        formatTimeRange(lesson.starts_at, lesson.ends_at),
        lesson.phase === "ended" && t`Ended`,
        replacedLesson && t`Instead of ${{ time: formatTime(replacedLesson.starts_at) }}`,
      )}
      badge={lesson.phase === "running" && <Pill label={t`Now`} tone="success" />}
      requiresConnection
      disabled={isArriving || moveLesson.isPending}
      onPress={handlePress}
    />
  );
}
