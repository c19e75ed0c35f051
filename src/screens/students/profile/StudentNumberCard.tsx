import { t } from "@lingui/core/macro";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { useReplaceStudentNumber } from "@/queries/kiosks";
import type { StudentProfile } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";

import { CodeHero } from "./CodeHero";

export function StudentNumberCard({ profile }: { profile: StudentProfile }) {
  const { student, student_number: number } = profile;
  const [isOpen, setIsOpen] = useState(false);
  const replaceNumber = useReplaceStudentNumber(student.id);

  function confirmReplacement() {
    requestConfirmation({
      title: t`Replace ${{ studentName: student.name }}’s number?`,
      message: t`The old number stops working at once. Tell ${{ studentName: student.name }} the new one; guardians see it in the app.`,
      confirmLabel: t({ message: "Replace", context: "issue a new student number" }),
      isDestructive: true,
      onConfirm: () => replaceNumber.mutate(number),
    });
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="dialpad" />}
          title={number ? t`Student number ${number}` : t`No student number`}
          description={t`For checking in at a kiosk`}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet overline={student.name} title={t`Student number`} onClose={() => setIsOpen(false)}>
          <CodeHero
            code={number ?? "—"}
            caption={t`Replace it if another child has been using it.`}
          />
          <Button
            label={t`Replace number`}
            icon="autorenew"
            variant="secondary"
            requiresConnection
            isLoading={replaceNumber.isPending}
            onPress={confirmReplacement}
          />
        </Sheet>
      )}
    </>
  );
}
