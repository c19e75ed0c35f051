import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useIsAdmin } from "@/hooks/account";
import { useEndEnrollment } from "@/queries/classes";
import { useEnrollStudent } from "@/queries/students";
import type { StudentEnrollment, StudentProfile } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { formatFullDate } from "@/utils/dates";
import { formatSchedule } from "@/utils/schedules";

import { EnrollSheet } from "./EnrollSheet";

export function ClassesSection({ profile }: { profile: StudentProfile }) {
  const { student, enrollments } = profile;
  const isAdmin = useIsAdmin();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const enrollStudent = useEnrollStudent(student);
  const enrollButton = isAdmin && !student.archived && (
    <Button
      label="Enrol"
      aria-label="Enrol in a class"
      icon="plus"
      variant="text"
      isCompact
      requiresConnection
      isLoading={enrollStudent.isPending}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  function handleSelect(classId: string) {
    setIsSheetOpen(false);
    enrollStudent.mutate(classId);
  }

  return (
    <>
      <SectionHeading title="Classes" action={enrollButton} />
      <ListCard>
        {enrollments.length === 0 && (
          <ListRow
            leading={<IconTile icon="school-outline" tone="neutral" />}
            title="Not in a class"
            description="Check-in and grading start with a class."
          />
        )}
        {enrollments.map((enrollment) => (
          <EnrollmentRow key={enrollment.id} enrollment={enrollment} studentName={student.name} />
        ))}
      </ListCard>
      {isSheetOpen && (
        <EnrollSheet
          profile={profile}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface EnrollmentRowProps {
  enrollment: StudentEnrollment;
  studentName: string;
}

function EnrollmentRow({ enrollment, studentName }: EnrollmentRowProps) {
  const isAdmin = useIsAdmin();
  const endEnrollment = useEndEnrollment();
  if (enrollment.ended_at !== null) {
    return (
      <ListRow
        leading={<IconTile icon="history" tone="neutral" />}
        title={enrollment.class_name}
        description={`Ended ${formatFullDate(enrollment.ended_at)}`}
      />
    );
  }

  function confirmRemoval() {
    requestConfirmation({
      title: `Remove from ${enrollment.class_name}?`,
      message: `${studentName} will no longer be expected at its lessons. Their history is kept.`,
      confirmLabel: "Remove from class",
      isDestructive: true,
      onConfirm: () => endEnrollment.mutate(enrollment.id),
    });
  }

  const removeButton = isAdmin && (
    <IconButton
      icon="close"
      aria-label={`Remove from ${enrollment.class_name}`}
      variant="trailing"
      requiresConnection
      disabled={endEnrollment.isPending}
      onPress={confirmRemoval}
    />
  );
  return (
    <ListRow
      leading={<IconTile icon="school-outline" />}
      title={enrollment.class_name}
      description={formatSchedule(enrollment)}
      trailing={removeButton}
    />
  );
}
