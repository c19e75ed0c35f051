import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card } from "@/components/ui/Card";
import { useClientId } from "@/hooks/clientId";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { createUnits, fetchUnit, updateUnit, useArchiveUnit } from "@/queries/courses";
import type { CourseUnit } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import type { MergeRules } from "@/utils/merge";
import { createNameSchema } from "@/utils/schemas";

import { ArchiveButton } from "./ArchiveButton";
import { materialUrlSchema } from "./materialLinks";

function createUnitSchema() {
  return z.object({
    title: createNameSchema(t`Enter the unit’s title.`),
    material_url: materialUrlSchema,
  });
}

type UnitValues = z.input<ReturnType<typeof createUnitSchema>>;

function createMergeRules(): MergeRules<UnitValues> {
  return {
    title: { label: t`Unit title`, formatValue: (values) => values.title },
    material_url: { label: t`Material link`, formatValue: (values) => values.material_url },
  };
}

export function UnitFormScreen({ route }: StackScreenProps<"UnitForm">) {
  const { closeScreen } = useScreenExit();
  const { course, unit } = route.params;
  const newUnitId = useClientId();
  const archiveUnit = useArchiveUnit(closeScreen);
  const form = useEditForm({
    schema: createUnitSchema(),
    defaultValues: getUnitValues(unit),
    record: unit,
    fetchRecord: ({ id }) => fetchUnit(course, id),
    getRecordValues: getUnitValues,
    mergeRules: createMergeRules(),
    onSubmit: async (values, baseUnit) => {
      if (baseUnit) {
        await updateUnit(baseUnit.id, { ...values, base_version: baseUnit.version });
      } else {
        await createUnits(course.id, [{ id: newUnitId, ...values }]);
      }
      showSnackbar(t`Unit saved`);
      closeScreen();
    },
  });

  return (
    <FormScreen
      overline={course.title}
      title={unit ? t`Edit unit` : t`New unit`}
      form={form}
      submitLabel={t`Save unit`}
    >
      <Card>
        <TextField
          control={form.control}
          name="title"
          label={t`Unit title`}
          autoFocus={!unit}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("material_url")}
        />
        <TextField
          control={form.control}
          name="material_url"
          label={t`Material link`}
          hint={t`Optional. Parents get this link when their child needs practice on the unit.`}
          icon="link-variant"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
      </Card>
      {unit && (
        <ArchiveButton
          recordType="unit"
          warning={t`It stops counting towards students’ progress, so anyone who has only this unit left gets the certificate. Its results are kept, and you can restore it later.`}
          isLoading={archiveUnit.isPending}
          onArchive={() => archiveUnit.mutate(unit.id)}
        />
      )}
    </FormScreen>
  );
}

function getUnitValues(unit: CourseUnit | undefined): UnitValues {
  return { title: unit?.title ?? "", material_url: unit?.material_url ?? "" };
}
