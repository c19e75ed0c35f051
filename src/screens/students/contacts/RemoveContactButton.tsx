import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { useDeleteContact } from "@/queries/contacts";
import type { Contact } from "@/services/generated/api.schemas";
import { requestConfirmation } from "@/state/confirmationStore";
import { showSnackbar } from "@/state/snackbarStore";
import { joinDetails } from "@/utils/text";

interface RemoveContactButtonProps {
  studentId: string;
  contact: Contact;
  onConfirm: () => void;
  onRemoved: () => void;
}

export function RemoveContactButton({
  studentId,
  contact,
  onConfirm,
  onRemoved,
}: RemoveContactButtonProps) {
  const deleteContact = useDeleteContact(studentId, (changedContact) => {
    if (changedContact === null) {
      onRemoved();
      showSnackbar(t`Contact removed`);
    } else {
      confirmRemoval(changedContact, t`A colleague changed this contact. Remove it anyway?`);
    }
  });

  function confirmRemoval(shownContact: Contact, title: string) {
    const { name, relation, phone_number: phoneNumber } = shownContact;
    requestConfirmation({
      title,
      message: `${joinDetails(name, relation)}\n${phoneNumber}`,
      confirmLabel: t`Remove`,
      isDestructive: true,
      onConfirm() {
        onConfirm();
        deleteContact.mutate(shownContact);
      },
    });
  }

  return (
    <Button
      label={t`Remove contact`}
      icon="delete-outline"
      variant="danger"
      requiresConnection
      isLoading={deleteContact.isPending}
      onPress={() => confirmRemoval(contact, t`Remove this contact?`)}
    />
  );
}
