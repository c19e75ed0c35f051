import { t } from "@lingui/core/macro";

import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

interface ConsequencesProps {
  deletedData: string;
  keptData: string;
  timing?: string;
}

export function getStudentConsequences(): ConsequencesProps {
  return {
    deletedData: t`Name, contacts, classes, attendance, results, projects, feedback, messages, meetings, alerts and consents. Any other guardian is told, but not who asked.`,
    keptData: t`Only the dates and status of this request.`,
  };
}

export function getParentAccountConsequences(): ConsequencesProps {
  return {
    deletedData: t`The account with its consents, messages, meetings, alerts and links to children.`,
    keptData: t`The children’s records. Each needs a request of its own.`,
  };
}

export function Consequences({ deletedData, keptData, timing }: ConsequencesProps) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="delete-outline" tone="error" />}
        title={t`What is deleted`}
        description={deletedData}
      />
      <ListRow
        leading={<IconTile icon="archive-outline" />}
        title={t`What stays`}
        description={keptData}
      />
      <ListRow
        leading={<IconTile icon="timer-sand" />}
        title={t({ message: "When", context: "time of a deletion" })}
        description={timing ?? t`At once. This cannot be undone.`}
      />
    </ListCard>
  );
}
