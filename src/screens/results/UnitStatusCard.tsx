import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useOpenLink } from "@/hooks/links";
import type { UnitDetail } from "@/services/generated/api.schemas";

const STATUS_APPEARANCES = {
  not_started: { label: "Not started", icon: "circle-outline", tone: "neutral" },
  in_progress: { label: "In progress", icon: "play", tone: "accent" },
  completed: { label: "Completed", icon: "check-bold", tone: "success" },
} as const;

export function UnitStatusCard({ detail }: { detail: UnitDetail }) {
  const openLink = useOpenLink();
  const { label, icon, tone } = STATUS_APPEARANCES[detail.status];
  const materialUrl = detail.material_url;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={label}
        description={detail.course_title}
      />
      {materialUrl !== null && (
        <ListRow
          leading={<IconTile icon="book-open-variant" />}
          title="Unit material"
          description="Read or practice at home"
          trailing={<Icon name="open-in-new" color="textSecondary" />}
          onPress={() => openLink(materialUrl)}
        />
      )}
    </ListCard>
  );
}
