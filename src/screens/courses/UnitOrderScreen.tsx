import { t } from "@lingui/core/macro";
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
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { fetchCourse, reorderUnits, useCourseQuery } from "@/queries/courses";
import type { Course, CourseUnit } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { sortByIds } from "@/utils/arrays";

import { UnitOrderRow } from "./UnitOrderRow";

interface SavedOrder {
  version: string;
  units: CourseUnit[];
}

export function UnitOrderScreen({ route }: StackScreenProps<"UnitOrder">) {
  const { closeScreen } = useScreenExit();
  const { course } = route.params;
  const query = useCourseQuery(course.id);
  const [movingUnit, setMovingUnit] = useState<CourseUnit | null>(null);
  const savedUnits = getSavedOrder(query.lastData ?? course).units;
  const initialOrder = getSavedOrder(course);
  const form = useEditForm({
    schema: z.object({ unitIds: z.array(z.string()) }),
    defaultValues: getOrderValues(initialOrder),
    record: initialOrder,
    fetchRecord: () => fetchCourse(course).then(getSavedOrder),
    getRecordValues: getOrderValues,
    mergeRules: {
      unitIds: { label: t`Order`, formatValue: ({ unitIds }) => formatOrder(savedUnits, unitIds) },
    },
    onSubmit: async ({ unitIds }, baseOrder) => {
      const currentIds = sortUnits(baseOrder.units, unitIds).map((unit) => unit.id);
      await reorderUnits(course.id, { unit_ids: currentIds, base_version: baseOrder.version });
      showSnackbar(t`Order saved`);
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
      overline={course.title}
      title={t`Reorder units`}
      form={form}
      hasOfflineBanner
      submitLabel={t`Save order`}
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the units`}
        items={units}
        layout="rows"
        header={
          <Text
            color="textSecondary"
            isCentered
          >{t`Use the arrows, or tap a unit to move it further.`}</Text>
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
            title={t`No units to reorder`}
            message={t`Go back to the course to add units.`}
          />
        }
      />
      {movingUnit && (
        <Sheet
          overline={movingUnit.title}
          title={t`Move to position`}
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

function getSavedOrder(course: Course): SavedOrder {
  const units = course.units.filter((unit) => !unit.archived);
  return { version: course.unit_order_version, units };
}

function getOrderValues({ units }: SavedOrder): { unitIds: string[] } {
  return { unitIds: units.map((unit) => unit.id) };
}

function formatOrder(units: CourseUnit[], unitIds: string[]): string {
  const titles = sortByIds(units, unitIds).map((unit) => unit.title);
  return titles.join(", ");
}

/** Numbers `units` in the order of `unitIds`. */
function sortUnits(units: CourseUnit[], unitIds: string[]): CourseUnit[] {
  return sortByIds(units, unitIds).map((unit, index) => ({ ...unit, seq: index + 1 }));
}
