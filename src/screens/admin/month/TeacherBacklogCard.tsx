import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { TeacherBacklog } from "@/services/generated/api.schemas";

const MAX_ROW_COUNT = 3;

export function TeacherBacklogCard({
  month,
  teachers,
}: {
  month: string;
  teachers: TeacherBacklog[];
}) {
  const navigation = useNavigation();
  if (teachers.length === 0) {
    return null;
  }
  const allTeachersButton = (
    <Button
      label={t`All teachers`}
      variant="text"
      isCompact
      onPress={() => navigation.navigate("UngradedLessons", { month })}
    />
  );
  return (
    <>
      <SectionHeading
        title={t`Still to grade`}
        action={teachers.length > MAX_ROW_COUNT && allTeachersButton}
      />
      <ListCard>
        {teachers
          .slice(0, MAX_ROW_COUNT)
          .map(({ teacher_id: teacherId, teacher_name: name, lesson_count }) => (
            <ListRow
              key={String(teacherId)}
              leading={
                name === null ? (
                  <IconTile icon="account-off-outline" />
                ) : (
                  <Avatar name={name} size={40} />
                )
              }
              title={name ?? t`No teacher`}
              description={plural(
                { lessonCount: lesson_count },
                { one: "# ungraded lesson", other: "# ungraded lessons" },
              )}
              onPress={() => navigation.navigate("UngradedLessons", { month, teacherId })}
            />
          ))}
      </ListCard>
    </>
  );
}
