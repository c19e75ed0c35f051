import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { useScreenExit } from "@/hooks/screenExit";
import { useDeleteStudent } from "@/queries/students";
import type { Student } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

export function DeleteStudentButton({ student }: { student: Student }) {
  const { closeScreen } = useScreenExit();
  const deleteStudent = useDeleteStudent(student, closeScreen);

  function confirmDeletion() {
    requestConfirmation({
      title: t`Delete ${{ studentName: student.name }}?`,
      message: t`They have no attendance, grades or guardian. Their enrolments, contacts, invitations and any care note or paper consent are deleted too. This can’t be undone.`,
      confirmLabel: t`Delete`,
      isDestructive: true,
      onConfirm: () => deleteStudent.mutate(),
    });
  }

  return (
    <Button
      label={t`Delete student`}
      icon="delete-outline"
      variant="danger"
      requiresConnection
      isLoading={deleteStudent.isPending}
      onPress={confirmDeletion}
    />
  );
}
