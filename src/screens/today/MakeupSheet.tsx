import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { TodayLesson, UnscheduledStudent } from "@/services/generated/api.schemas";

import { LessonOptionRow } from "./LessonOptionRow";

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
    <Sheet overline={props.student.name} title={t`Make-up check-in`} onClose={props.onClose}>
      {openLessons.length === 0 ? (
        <>
          <Text color="textSecondary">
            {t`No class meets today. Post a make-up notice to add a class for today.`}
          </Text>
          <Button label={t`Post a notice`} requiresConnection onPress={openNoticeForm} />
        </>
      ) : (
        <>
          <Text color="textSecondary">{t`Which of today’s classes are they joining?`}</Text>
          <ListCard>
            {openLessons.map((lesson) => (
              <LessonOptionRow key={lesson.id} lesson={lesson} {...props} />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
