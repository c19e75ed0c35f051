import { useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { FormLayout } from "@/components/forms/FormScreen";
import { QueryList } from "@/components/layout/QueryList";
import { EmptyState } from "@/components/states/EmptyState";
import { ListCard } from "@/components/ui/Card";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { reorderUnits, useCourseQuery } from "@/queries/courses";
import type { CourseUnit } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { sortByIds } from "@/utils/arrays";

import { UnitOrderRow } from "./UnitOrderRow";

export function UnitOrderScreen({ route }: StackScreenProps<"UnitOrder">) {
  const { closeScreen } = useScreenExit();
  const { courseId } = route.params;
  const query = useCourseQuery(courseId);
  const [movingUnit, setMovingUnit] = useState<CourseUnit | null>(null);
  const savedUnits = query.lastData?.units.filter((unit) => !unit.archived) ?? [];
  const form = useApiForm({
    schema: z.object({ unitIds: z.array(z.string()) }),
    defaultValues: { unitIds: [] },
    onSubmit: async ({ unitIds }) => {
      const currentIds = sortUnits(savedUnits, unitIds).map((unit) => unit.id);
      await reorderUnits(courseId, currentIds);
      showSnackbar("Order saved");
      closeScreen();
    },
  });
  const units = sortUnits(savedUnits, useWatch({ control: form.control, name: "unitIds" }));

  function moveUnit(unit: CourseUnit, seq: number) {
    const unitIds = units.map(({ id }) => id).filter((id) => id !== unit.id);
    unitIds.splice(seq - 1, 0, unit.id);
    form.setValue("unitIds", unitIds, { shouldDirty: true });
    setMovingUnit(null);
  }

  return (
    <FormLayout
      overline={query.data?.title}
      title="Reorder units"
      form={form}
      hasOfflineBanner
      submitLabel="Save order"
    >
      <QueryList
        query={query}
        errorTitle="We couldn’t load the units"
        items={units}
        layout="rows"
        header={
          <Text color="textSecondary" isCentered>
            Use the arrows, or tap a unit to move it further.
          </Text>
        }
        renderItem={(unit) => (
          <UnitOrderRow
            unit={unit}
            isLast={unit.seq === units.length}
            onPress={() => setMovingUnit(unit)}
            onMove={(seq) => moveUnit(unit, seq)}
          />
        )}
        emptyState={
          <EmptyState
            icon="format-list-numbered"
            title="No units to reorder"
            message="Go back to the course to add units."
          />
        }
      />
      {movingUnit && (
        <Sheet
          overline={movingUnit.title}
          title="Move to position"
          onClose={() => setMovingUnit(null)}
        >
          <ListCard>
            {units.map((unit) => (
              <OptionRow
                key={unit.id}
                role="radio"
                label={`${unit.seq}. ${unit.title}`}
                isSelected={unit.id === movingUnit.id}
                onPress={() => moveUnit(movingUnit, unit.seq)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </FormLayout>
  );
}

/** Numbers `units` in the order of `unitIds`. */
function sortUnits(units: CourseUnit[], unitIds: string[]): CourseUnit[] {
  return sortByIds(units, unitIds).map((unit, index) => ({ ...unit, seq: index + 1 }));
}
