import { t } from "@lingui/core/macro";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useRestoreUnit } from "@/queries/courses";
import type { Course } from "@/services/generated/api.schemas";

export function ArchivedUnitList({ course }: { course: Course }) {
  const restoreUnit = useRestoreUnit();
  const units = course.units.filter((unit) => unit.archived);
  if (units.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t`Archived units`} />
      <ListCard>
        {units.map((unit) => (
          <ListRow
            key={unit.id}
            title={unit.title}
            titleColor="textSecondary"
            accessory={
              <Button
                label={t`Restore`}
                aria-label={t`Restore ${{ unitTitle: unit.title }}`}
                variant="secondary"
                isCompact
                requiresConnection
                isLoading={restoreUnit.isPending && restoreUnit.variables === unit.id}
                onPress={() => restoreUnit.mutate(unit.id)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}
