import { t } from "@lingui/core/macro";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import type { Child } from "@/services/generated/api.schemas";

/** Stored with each consent. When the terms change, increment it here and on the server. */
export const CONSENT_TEXT_VERSION = 3;

export function ConsentTerms({ child }: { child: Child }) {
  const { name } = child;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="database-outline" />}
        title={t`What we record`}
        description={t`Name, birth date, school level, student number, attendance, progress, scores, homework, projects, teacher feedback and your messages with the academy. For staff only: people to call, and a care note on allergies and pick-up.`}
      />
      <ListRow
        leading={<IconTile icon="eye-outline" />}
        title={t`Why, and who sees it`}
        description={t`To teach ${name} and keep you informed. Only academy staff and ${name}’s guardians. Around lesson time, the academy’s kiosk shows the name to whoever types the student number.`}
      />
      <ListRow
        leading={<IconTile icon="timer-sand" />}
        title={t`How long we keep it`}
        description={t`Until you ask us to delete it.`}
      />
      <ListRow
        leading={<IconTile icon="hand-back-right-outline" />}
        title={t`You can say no`}
        description={describeRefusal(child)}
      />
    </ListCard>
  );
}

function describeRefusal({ name, requires_consent }: Child): string {
  const recordingRule = t({
    message:
      "Staff can record no attendance or grades for a child under 14 without some guardian’s consent.",
    context: "consent text",
  });
  const effect = t`If you decline, ${name}’s data stays hidden from you. You can change your mind in Settings.`;
  return requires_consent ? `${recordingRule}\n\n${effect}` : effect;
}
