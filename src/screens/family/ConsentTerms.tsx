import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Child } from "@/services/generated/api.schemas";
import { prependRecordingRule } from "@/utils/consentTexts";

/** Stored with each consent. When the terms change, increment it here and on the server. */
export const CONSENT_TEXT_VERSION = 3;

export function ConsentTerms({ child }: { child: Child }) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="database-outline" />}
        title="What we record"
        description="Name, birth date, school level, student number, attendance, progress, scores, homework, projects, teacher feedback and your messages with the academy. For staff only: people to call, and a care note on allergies and pick-up."
      />
      <ListRow
        leading={<IconTile icon="eye-outline" />}
        title="Why, and who sees it"
        description={`To teach ${child.name} and keep you informed. Only academy staff and ${child.name}’s guardians. Around lesson time, the academy’s kiosk shows the name to whoever types the student number.`}
      />
      <ListRow
        leading={<IconTile icon="timer-sand" />}
        title="How long we keep it"
        description="Until you ask us to delete it."
      />
      <ListRow
        leading={<IconTile icon="hand-back-right-outline" />}
        title="You can say no"
        description={prependRecordingRule(
          child,
          `If you decline, ${child.name}’s data stays hidden from you. You can change your mind in Settings.`,
        )}
      />
    </ListCard>
  );
}
