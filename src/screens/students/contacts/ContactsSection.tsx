import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ContactRow } from "@/components/contacts/ContactRow";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { ContactEntry, StudentProfile } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

export function ContactsSection({ profile }: { profile: StudentProfile }) {
  const navigation = useNavigation();
  const { student, contacts } = profile;

  function addContact() {
    if (profile.can_add_contact) {
      navigation.navigate("ContactForm", { student });
    } else {
      showSnackbar(t`A student can have up to 4 contacts. Remove one first.`);
    }
  }

  function editContact({ contact, name }: ContactEntry) {
    if (contact) {
      navigation.navigate("ContactForm", { student, contact });
    } else {
      showSnackbar(t`${name} gave this number, and can change it in their Settings.`);
    }
  }

  const addButton = (
    <Button
      label={t`Add`}
      aria-label={t`Add a contact`}
      variant="text"
      isCompact
      requiresConnection
      onPress={addContact}
    />
  );
  return (
    <>
      <SectionHeading title={t`Contacts`} action={addButton} />
      <ListCard>
        {contacts.length === 0 && (
          <ListRow
            leading={<IconTile icon="phone-off-outline" tone="neutral" />}
            title={t`Nobody to call yet`}
            description={t`Add a number. Contacts need no account.`}
          />
        )}
        {contacts.map((entry, index) => (
          <ContactRow
            key={entry.contact?.id ?? index}
            entry={entry}
            onPress={() => editContact(entry)}
          />
        ))}
        {profile.care_note.text === "" && <AddCareNoteRow profile={profile} />}
      </ListCard>
    </>
  );
}

function AddCareNoteRow({ profile }: { profile: StudentProfile }) {
  const navigation = useNavigation();
  const { student, care_note: careNote } = profile;
  if (!profile.is_recording_allowed) {
    return (
      <ListRow
        leading={<IconTile icon="note-off-outline" tone="neutral" />}
        title={t`No care note`}
        description={t`You can add one once a guardian consents.`}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon="note-plus-outline" />}
      title={t`Add a care note`}
      description={t`Allergies and pick-up, for staff only`}
      requiresConnection
      onPress={() => navigation.navigate("CareNoteForm", { student, careNote })}
    />
  );
}
