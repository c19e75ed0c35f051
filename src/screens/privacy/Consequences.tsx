import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";

interface ConsequencesProps {
  deletedData: string;
  keptData: string;
  timing?: string;
}

export const STUDENT_CONSEQUENCES = {
  deletedData:
    "Name, classes, attendance, results, feedback, messages, meetings, alerts and consents. Any other guardian is told, but not who asked.",
  keptData: "Only the dates and status of this request.",
};

export const PARENT_ACCOUNT_CONSEQUENCES = {
  deletedData: "The account with its consents, messages, meetings, alerts and links to children.",
  keptData: "The children’s records. Each needs a request of its own.",
};

export function Consequences({
  deletedData,
  keptData,
  timing = "At once. This cannot be undone.",
}: ConsequencesProps) {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="delete-outline" tone="error" />}
        title="What is deleted"
        description={deletedData}
      />
      <ListRow
        leading={<IconTile icon="archive-outline" />}
        title="What stays"
        description={keptData}
      />
      <ListRow leading={<IconTile icon="timer-sand" />} title="When" description={timing} />
    </ListCard>
  );
}
