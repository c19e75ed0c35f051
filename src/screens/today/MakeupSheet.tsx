import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useCheckIn } from "@/queries/checkIns";
import type { TodayLesson, UnscheduledStudent } from "@/services/generated/api.schemas";
import { formatTimeRange } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

interface MakeupProps {
  student: UnscheduledStudent;
  onClose: () => void;
}

export function MakeupSheet({ lessons, ...props }: MakeupProps & { lessons: TodayLesson[] }) {
  const navigation = useNavigation();
  const openLessons = lessons.filter((lesson) => !lesson.is_cancelled);

  function openNoticeForm() {
    props.onClose();
    navigation.navigate("NoticeForm");
  }

  return (
    <Sheet overline={props.student.name} title="Make-up check-in" onClose={props.onClose}>
      {openLessons.length === 0 ? (
        <>
          <Text color="textSecondary">
            No class meets today. Post a make-up notice to add a class for today.
          </Text>
          <Button label="Post a notice" requiresConnection onPress={openNoticeForm} />
        </>
      ) : (
        <>
          <Text color="textSecondary">Which of today’s classes are they joining?</Text>
          <ListCard>
            {openLessons.map((lesson) => (
              <MakeupLessonRow key={lesson.id} lesson={lesson} {...props} />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}

function MakeupLessonRow({ lesson, student, onClose }: MakeupProps & { lesson: TodayLesson }) {
  const { recordCheckIn, isArriving } = useCheckIn(lesson.id, student);
  const times = formatTimeRange(lesson.starts_at, lesson.ends_at);
  return (
    <ListRow
      leading={<IconTile icon="account-plus-outline" />}
      title={lesson.class_name}
      description={joinDetails(times, lesson.phase === "ended" && "Ended")}
      badge={lesson.phase === "running" && <Pill label="Now" tone="success" />}
      requiresConnection
      disabled={isArriving}
      onPress={() => recordCheckIn("arrival", { onSuccess: onClose })}
    />
  );
}
