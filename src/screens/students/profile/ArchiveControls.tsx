import { ArchiveButton } from "@/components/ui/ArchiveButton";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useIsAdmin } from "@/hooks/account";
import { useArchiveStudent, useRestoreStudent } from "@/queries/students";
import type { Student } from "@/services/generated/api.schemas";

export function ArchiveStudentButton({ student }: { student: Student }) {
  const archiveStudent = useArchiveStudent(student);
  return (
    <ArchiveButton
      noun="student"
      warning={`${student.name} leaves all classes, and unused invite codes stop working. Their history is kept, and you can restore them later.`}
      isLoading={archiveStudent.isPending}
      onArchive={archiveStudent.mutate}
    />
  );
}

export function RestoreStudentCard({ student }: { student: Student }) {
  const isAdmin = useIsAdmin();
  const restoreStudent = useRestoreStudent(student);
  const restoreButton = isAdmin && (
    <Button
      label="Restore"
      isCompact
      requiresConnection
      isLoading={restoreStudent.isPending}
      onPress={() => restoreStudent.mutate()}
    />
  );
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="archive-outline" tone="neutral" />}
        title="Archived"
        description="Their history is kept."
        trailing={restoreButton}
      />
    </ListCard>
  );
}
