import type { ComponentProps } from "react";

import { Avatar } from "@/components/ui/Avatar";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import type { RosterRow, RosterRowStatus } from "@/services/generated/api.schemas";
import { formatFullDate } from "@/utils/dates";
import { SCHOOL_LEVEL_LABELS } from "@/utils/schoolLevels";
import { joinDetails } from "@/utils/text";

const STATUS_PILLS: Record<Exclude<RosterRowStatus, "invalid">, ComponentProps<typeof Pill>> = {
  new: { label: "New", tone: "success" },
  existing: { label: "Already here", tone: "neutral" },
  archived: { label: "Archived", tone: "neutral" },
  repeated: { label: "Listed twice", tone: "neutral" },
};

export function PreviewRow({ row }: { row: RosterRow }) {
  if (row.status === "invalid") {
    return (
      <ListRow
        leading={<IconTile icon="alert-circle-outline" tone="error" />}
        title={joinDetails(`Row ${row.number}`, row.name)}
        description={row.error_message}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={row.name} size={40} />}
      title={row.name}
      description={formatDescription(row)}
      badge={<Pill {...STATUS_PILLS[row.status]} />}
    />
  );
}

function formatDescription(row: RosterRow): string {
  const birthDate = row.birth_date && formatFullDate(row.birth_date);
  const additions = [...row.added_class_names, ...row.added_emails];
  if (row.status === "new" && row.school_level) {
    return [joinDetails(birthDate, SCHOOL_LEVEL_LABELS[row.school_level]), ...additions].join("\n");
  }
  return [birthDate, ...additions.map((addition) => `Adds ${addition}`)].join("\n");
}
