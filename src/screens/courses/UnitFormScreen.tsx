import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { ArchiveButton } from "@/components/ui/ArchiveButton";
import { Card } from "@/components/ui/Card";
import { useClientId } from "@/hooks/clientId";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { createUnits, updateUnit, useArchiveUnit } from "@/queries/courses";
import { showSnackbar } from "@/state/snackbarStore";
import { createNameSchema } from "@/utils/schemas";

import { materialUrlSchema } from "./materialLinks";

const unitSchema = z.object({
  title: createNameSchema("Enter the unit’s title."),
  material_url: materialUrlSchema,
});

export function UnitFormScreen({ route }: StackScreenProps<"UnitForm">) {
  const { closeScreen } = useScreenExit();
  const { course, unit } = route.params;
  const newUnitId = useClientId();
  const archiveUnit = useArchiveUnit(closeScreen);
  const form = useApiForm({
    schema: unitSchema,
    defaultValues: { title: unit?.title ?? "", material_url: unit?.material_url ?? "" },
    onSubmit: async (values) => {
      if (unit) {
        await updateUnit(unit.id, values);
      } else {
        await createUnits(course.id, [{ id: newUnitId, ...values }]);
      }
      showSnackbar("Unit saved");
      closeScreen();
    },
  });

  return (
    <FormScreen
      overline={course.title}
      title={unit ? "Edit unit" : "New unit"}
      form={form}
      submitLabel="Save unit"
    >
      <Card>
        <TextField
          control={form.control}
          name="title"
          label="Unit title"
          autoFocus={!unit}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("material_url")}
        />
        <TextField
          control={form.control}
          name="material_url"
          label="Material link"
          hint="Optional. Parents get this link when their child needs practice on the unit."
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
          noun="unit"
          warning="It stops counting towards students’ progress. Its results are kept, and you can restore it later."
          isLoading={archiveUnit.isPending}
          onArchive={() => archiveUnit.mutate(unit.id)}
        />
      )}
    </FormScreen>
  );
}
