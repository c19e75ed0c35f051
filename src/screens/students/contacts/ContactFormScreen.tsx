import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { PhoneField } from "@/components/forms/PhoneField";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { useClientId } from "@/hooks/clientId";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { createContact, fetchContact, updateContact } from "@/queries/contacts";
import type { Contact, ContactValues } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import type { MergeRules } from "@/utils/merge";
import { createTextSchema, MAX_NAME_LENGTH, phoneNumberSchema } from "@/utils/schemas";

import { RemoveContactButton } from "./RemoveContactButton";

const contactSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH),
    relation: createTextSchema(MAX_NAME_LENGTH),
    phone_number: phoneNumberSchema,
  })
  .refine(({ name, relation }) => name !== "" || relation !== "", {
    path: ["name"],
    error: () => t`Enter a name or a relation.`,
  });

function createMergeRules(): MergeRules<ContactValues> {
  return {
    name: { label: t`Name`, formatValue: (values) => values.name },
    relation: { label: t`Relation`, formatValue: (values) => values.relation },
    phone_number: { label: t`Phone number`, formatValue: (values) => values.phone_number },
  };
}

export function ContactFormScreen({ route }: StackScreenProps<"ContactForm">) {
  const { closeScreen } = useScreenExit();
  const { student, contact } = route.params;
  const newContactId = useClientId();
  const form = useEditForm({
    schema: contactSchema,
    defaultValues: getContactValues(contact),
    record: contact,
    fetchRecord: ({ id }) => fetchContact(student.id, id),
    getRecordValues: getContactValues,
    mergeRules: createMergeRules(),
    async onSubmit(values, baseContact) {
      if (baseContact) {
        await updateContact(baseContact.id, { ...values, base_version: baseContact.version });
      } else {
        await createContact(student.id, { id: newContactId, ...values });
      }
      closeScreen();
      showSnackbar(t`Contact saved`);
    },
  });

  return (
    <FormScreen
      overline={student.name}
      title={contact ? t`Edit contact` : t`New contact`}
      form={form}
      submitLabel={t`Save contact`}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t`Name`}
          autoFocus={!contact}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("relation")}
        />
        <TextField
          control={form.control}
          name="relation"
          label={t`Relation`}
          placeholder={t`Mother, uncle…`}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("phone_number")}
        />
        <PhoneField
          control={form.control}
          name="phone_number"
          label={t`Phone number`}
          hint={t`Only staff see contacts. Guardians never do.`}
          autoComplete="off"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      {contact && (
        <RemoveContactButton
          studentId={student.id}
          contact={contact}
          onConfirm={() => form.reset()}
          onRemoved={closeScreen}
        />
      )}
    </FormScreen>
  );
}

function getContactValues(contact: Contact | undefined): ContactValues {
  return {
    name: contact?.name ?? "",
    relation: contact?.relation ?? "",
    phone_number: contact?.phone_number ?? "",
  };
}
