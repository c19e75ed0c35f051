import { performWrite, useActionMutation } from "@/hooks/mutations";
import { updateCachedAccount } from "@/services/account";
import * as api from "@/services/generated/api";
import type {
  CareNote,
  CareNoteEdit,
  Contact,
  ContactEdit,
  GuardianPhone,
  NewContact,
} from "@/services/generated/api.schemas";
import { isEditConflictError } from "@/utils/apiError";

export function createContact(studentId: string, input: NewContact): Promise<Contact> {
  return performWrite(api.createContact(studentId, input));
}

export function updateContact(contactId: string, input: ContactEdit): Promise<Contact> {
  return performWrite(api.updateContact(contactId, input));
}

export async function fetchContact(studentId: string, contactId: string): Promise<Contact> {
  const { contacts } = await api.getStudentProfile(studentId);
  const contact = contacts.find((entry) => entry.contact?.id === contactId)?.contact;
  if (!contact) {
    throw new Error(`Student ${studentId} has no contact ${contactId}.`);
  }
  return contact;
}

/** `onFinished` receives null after the deletion, or the contact if a colleague has edited it. */
export function useDeleteContact(
  studentId: string,
  onFinished: (changedContact: Contact | null) => void,
) {
  return useActionMutation(async ({ id, version }: Contact) => {
    try {
      await api.deleteContact(id, { base_version: version });
      return null;
    } catch (error) {
      if (isEditConflictError(error)) {
        return fetchContact(studentId, id);
      }
      throw error;
    }
  }, onFinished);
}

export async function fetchCareNote(studentId: string): Promise<CareNote> {
  return (await api.getStudentProfile(studentId)).care_note;
}

export function saveCareNote(studentId: string, input: CareNoteEdit): Promise<CareNote> {
  return performWrite(api.saveCareNote(studentId, input));
}

export function saveGuardianPhone(input: GuardianPhone): Promise<void> {
  return performWrite(
    api.saveGuardianPhone(input).then((phone) => updateCachedAccount(() => phone)),
  );
}

export function useDeleteGuardianPhone(onSuccess: () => void) {
  return useActionMutation(async () => {
    await api.deleteGuardianPhone();
    await updateCachedAccount(() => ({ phone_number: null }));
  }, onSuccess);
}
