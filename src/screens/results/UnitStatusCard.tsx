import { t } from "@lingui/core/macro";

import { UNIT_STATUS_APPEARANCES } from "@/components/learning/unitStatusAppearances";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useOpenLink } from "@/hooks/links";
import type { UnitDetail } from "@/services/generated/api.schemas";
import { getUnitStatusLabel } from "@/utils/units";

export function UnitStatusCard({ detail }: { detail: UnitDetail }) {
  const openLink = useOpenLink();
  const { icon, tone } = UNIT_STATUS_APPEARANCES[detail.status];
  const materialUrl = detail.material_url;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={getUnitStatusLabel(detail.status)}
        description={detail.course_title}
      />
      {materialUrl !== null && (
        <ListRow
          leading={<IconTile icon="book-open-variant" />}
          title={t`Unit material`}
          description={t`Read or practise at home`}
          trailing={<Icon name="open-in-new" color="textSecondary" />}
          onPress={() => openLink(materialUrl)}
        />
      )}
    </ListCard>
  );
}
