import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

/** Stored with each consent. When the terms change, increment it here and on the server. */
export const CONSENT_TEXT_VERSION = 1;

export function ConsentTerms({ firstName }: { firstName: string }) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="database-outline" />}
        title="What we record"
        description="Name, birth date, school level, attendance, progress, scores and teacher feedback."
      />
      <ListRow
        leading={<IconTile icon="eye-outline" />}
        title="Why, and who sees it"
        description={`To teach ${firstName} and keep you informed. Only academy staff and ${firstName}’s guardians.`}
      />
      <ListRow
        leading={<IconTile icon="timer-sand" />}
        title="How long we keep it"
        description="Until you ask us to delete it."
      />
      <ListRow
        leading={<IconTile icon="hand-back-right-outline" />}
        title="You can say no"
        description={`${firstName}’s data then stays hidden. You can change your mind in Settings.`}
      />
    </ListCard>
  );
}
