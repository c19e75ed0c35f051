import { t } from "@lingui/core/macro";

import { ContactRow } from "@/components/contacts/ContactRow";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { ContactEntry } from "@/services/generated/api.schemas";

interface CallCardProps {
  contacts: ContactEntry[];
  onAddContact: () => void;
}

/** The numbers to call about a student who has not come. */
export function CallCard({ contacts, onAddContact }: CallCardProps) {
  return (
    <ListCard>
      {contacts.length === 0 && (
        <ListRow
          leading={<IconTile icon="phone-plus-outline" />}
          title={t`Add a contact`}
          description={t`There is no number to call yet`}
          requiresConnection
          onPress={onAddContact}
        />
      )}
      {contacts.map((entry, index) => (
        <ContactRow key={entry.contact?.id ?? index} entry={entry} isUrgent />
      ))}
    </ListCard>
  );
}
