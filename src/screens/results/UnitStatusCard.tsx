import { UNIT_STATUS_APPEARANCES } from "@/components/learning/unitStatusAppearances";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useOpenLink } from "@/hooks/links";
import type { UnitDetail } from "@/services/generated/api.schemas";

export function UnitStatusCard({ detail }: { detail: UnitDetail }) {
  const openLink = useOpenLink();
  const { label, icon, tone } = UNIT_STATUS_APPEARANCES[detail.status];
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
          description="Read or practise at home"
          trailing={<Icon name="open-in-new" color="textSecondary" />}
          onPress={() => openLink(materialUrl)}
        />
      )}
    </ListCard>
  );
}
