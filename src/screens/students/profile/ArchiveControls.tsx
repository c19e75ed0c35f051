import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useIsAdmin } from "@/hooks/account";
import { useArchiveStudent, useRestoreStudent } from "@/hooks/students";
import type { Student } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

export function ArchiveStudentButton({ student }: { student: Student }) {
  const archiving = useArchiveStudent(student);

  function confirmArchiving() {
    requestConfirmation({
      title: `Archive ${student.name}?`,
      message:
        "They leave all their classes, and unused invite codes stop working. Their history is kept, and you can restore them later.",
      confirmLabel: "Archive",
      isDestructive: true,
      onConfirm: archiving.mutate,
    });
  }

  return (
    <Button
      label="Archive student"
      icon="archive-outline"
      variant="text"
      requiresConnection
      isLoading={archiving.isPending}
      onPress={confirmArchiving}
    />
  );
}

export function RestoreStudentCard({ student }: { student: Student }) {
  const isAdmin = useIsAdmin();
  const restoration = useRestoreStudent(student);
  const restoreButton = isAdmin && (
    <Button
      label="Restore"
      isCompact
      requiresConnection
      isLoading={restoration.isPending}
      onPress={() => restoration.mutate()}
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
