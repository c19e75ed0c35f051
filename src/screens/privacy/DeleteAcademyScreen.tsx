import { t } from "@lingui/core/macro";

import { useAcademy } from "@/hooks/account";
import { useDeleteAcademy } from "@/queries/privacy";

import { Consequences } from "./Consequences";
import { DeletionForm } from "./DeletionForm";

export function DeleteAcademyScreen() {
  const academy = useAcademy();
  const deleteAcademy = useDeleteAcademy();
  return (
    <DeletionForm
      overline={academy.name}
      title={t`Delete academy`}
      expectedText={academy.name}
      submitLabel={t`Delete everything`}
      onConfirm={deleteAcademy}
    >
      <Consequences
        deletedData={t`Every student, record, course, notice and file, and the accounts of all parents and staff, including yours.`}
        keptData={t`Nothing. Parents and staff get one e-mail that says so.`}
        timing={t`Everyone is signed out at once, and the records are erased in the minutes after. This cannot be undone.`}
      />
    </DeletionForm>
  );
}
