import { t } from "@lingui/core/macro";

import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useAccount } from "@/hooks/account";

export function ChildNumberRow({ studentId }: { studentId: string }) {
  const number = useAccount().student_numbers[studentId];
  return (
    <ListRow
      leading={<IconTile icon="dialpad" />}
      title={number ? t`Student number ${number}` : t`No student number`}
      description={number ? t`For checking in at a kiosk` : t`Ask the academy for a new one`}
    />
  );
}
