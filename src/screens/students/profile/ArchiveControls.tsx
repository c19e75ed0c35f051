import { t } from "@lingui/core/macro";

import { useTimetableAction } from "@/components/timetable/useTimetableWrite";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useIsAdmin } from "@/hooks/account";
import { archiveStudent, restoreStudent } from "@/queries/students";
import type { Student } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function ArchiveStudentButton({ student }: { student: Student }) {
  const { startAction, isPending, changeSheet } = useTimetableAction();

  function confirmArchive() {
    startAction({
      title: t`Archive this student?`,
      introduction: (
        <Text color="textSecondary">
          {t`${{ studentName: student.name }}’s classes and unused invite codes are paused until you restore the student. Their history is kept.`}
        </Text>
      ),
      confirmLabel: t`Archive`,
      isDestructive: true,
      write: (params) => archiveStudent(student.id, params),
      onSaved: () => showSnackbar(t`${{ studentName: student.name }} archived`),
    });
  }

  return (
    <>
      <Button
        label={t`Archive student`}
        icon="archive-outline"
        variant="secondary"
        requiresConnection
        isLoading={isPending}
        onPress={confirmArchive}
      />
      {changeSheet}
    </>
  );
}

export function RestoreStudentCard({ student }: { student: Student }) {
  const isAdmin = useIsAdmin();
  const { startAction, isPending, changeSheet } = useTimetableAction();

  function confirmRestore() {
    startAction({
      title: t`Restore this student?`,
      confirmLabel: t`Restore student`,
      write: (params) => restoreStudent(student.id, params),
      onSaved: () => showSnackbar(t`${{ studentName: student.name }} restored`),
    });
  }

  const restoreButton = isAdmin && (
    <Button
      label={t`Restore`}
      isCompact
      requiresConnection
      isLoading={isPending}
      onPress={confirmRestore}
    />
  );
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="archive-outline" tone="neutral" />}
          title={t`Archived`}
          description={t`Their history is kept.`}
          accessory={restoreButton}
        />
      </ListCard>
      {changeSheet}
    </>
  );
}
