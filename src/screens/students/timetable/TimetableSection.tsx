import { t } from "@lingui/core/macro";
import { useState } from "react";

import { useTimetableAction } from "@/components/timetable/useTimetableWrite";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useIsAdmin } from "@/hooks/account";
import { enrollStudents } from "@/queries/enrollments";
import type { CourseClass, StudentProfile } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

import { ChangeTimetableSheet } from "./ChangeTimetableSheet";
import { EnrollSheet } from "./EnrollSheet";
import { DueMakeupsRow, UpcomingLessonsRow } from "./LessonRows";
import { PastClassesRow } from "./PastClassesRow";
import { listSlotItems, SlotRow } from "./SlotRow";

export function TimetableSection({ profile }: { profile: StudentProfile }) {
  const { student } = profile;
  const isEditable = useIsAdmin() && !student.archived;
  const [openSheet, setOpenSheet] = useState<"enroll" | "change" | null>(null);
  const { startAction, isPending, changeSheet } = useTimetableAction();
  const enrollments = profile.enrollments.filter((enrollment) => !enrollment.is_finished);
  const pastEnrollments = profile.enrollments.filter((enrollment) => enrollment.is_finished);

  function closeSheet() {
    setOpenSheet(null);
  }

  function enrollInClass(courseClass: CourseClass) {
    closeSheet();
    startAction({
      overline: student.name,
      title: t`Enrol in ${{ className: courseClass.name }}?`,
      confirmLabel: t`Enrol`,
      write: (params) => enrollStudents(courseClass.id, { student_ids: [student.id] }, params),
      onSaved: () => showSnackbar(t`${{ studentName: student.name }} enrolled`),
    });
  }

  const isEnrolled = enrollments.length > 0;
  const actionButton = (
    <Button
      label={isEnrolled ? t`Change` : t`Enrol`}
      aria-label={isEnrolled ? t`Change timetable` : t`Enrol in a class`}
      icon={isEnrolled ? undefined : "plus"}
      variant="text"
      isCompact
      requiresConnection
      isLoading={isPending}
      onPress={() => setOpenSheet(isEnrolled ? "change" : "enroll")}
    />
  );
  const sheetProps = { student, enrollments, onClose: closeSheet };

  return (
    <>
      <SectionHeading title={t`Timetable`} action={isEditable && actionButton} />
      <ListCard>
        {!isEnrolled && (
          <ListRow
            leading={<IconTile icon="school-outline" tone="neutral" />}
            title={t`Not in a class`}
            description={t`Check-in and grading start with a class.`}
          />
        )}
        {listSlotItems(enrollments).map((item) => (
          <SlotRow key={item.key} item={item} student={student} isEditable={isEditable} />
        ))}
        {profile.due_makeups.length > 0 && (
          <DueMakeupsRow student={student} makeups={profile.due_makeups} />
        )}
        {!student.archived && <UpcomingLessonsRow student={student} />}
        {pastEnrollments.length > 0 && (
          <PastClassesRow studentName={student.name} enrollments={pastEnrollments} />
        )}
      </ListCard>
      {openSheet === "change" && (
        <ChangeTimetableSheet {...sheetProps} onAddClass={() => setOpenSheet("enroll")} />
      )}
      {openSheet === "enroll" && <EnrollSheet {...sheetProps} onSelect={enrollInClass} />}
      {changeSheet}
    </>
  );
}
