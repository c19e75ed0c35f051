import { plural, t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { Card, ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useClientIdList } from "@/hooks/clientId";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { createUnits } from "@/queries/courses";
import { showSnackbar } from "@/state/snackbarStore";

import { describeMaterial } from "./materialLinks";
import { MAX_UNIT_COUNT, parsePastedUnits } from "./pastedUnits";
import { UnitNumber } from "./UnitNumber";

const pasteSchema = z.object({
  text: z.string().superRefine((text, context) => {
    const { errorMessage } = parsePastedUnits(text);
    if (errorMessage !== undefined) {
      context.addIssue(errorMessage);
    }
  }),
});

export function PasteUnitsScreen({ route }: StackScreenProps<"PasteUnits">) {
  const { closeScreen } = useScreenExit();
  const { course } = route.params;
  const getUnitId = useClientIdList();
  const form = useApiForm({
    schema: pasteSchema,
    defaultValues: { text: "" },
    onSubmit: async ({ text }) => {
      const { units } = parsePastedUnits(text);
      const newUnits = units.map((unit, index) => ({ id: getUnitId(index), ...unit }));
      await createUnits(course.id, newUnits);
      showSnackbar(
        plural({ unitCount: units.length }, { one: "# unit added", other: "# units added" }),
      );
      closeScreen();
    },
  });
  const { units } = parsePastedUnits(useWatch({ control: form.control, name: "text" }));
  const existingUnits = course.units.filter((unit) => !unit.archived);
  const lowercaseTitles = existingUnits.map((unit) => unit.title.toLowerCase());
  const firstSeq = existingUnits.length + 1;

  return (
    <FormScreen
      overline={course.title}
      title={t`Paste a list`}
      form={form}
      submitLabel={formatSubmitLabel(units.length)}
    >
      <Card>
        <TextField
          control={form.control}
          name="text"
          label={t`Unit titles`}
          hint={t`One per line. Numbers and bullets are removed, and a link becomes the unit’s material.`}
          placeholder={[t`1. Printing`, t`2. Variables`, t`3. Loops https://example.com`].join(
            "\n",
          )}
          multiline
          autoFocus
          inputStyle={styles.input}
        />
      </Card>
      {units.length > 0 && (
        <>
          <SectionHeading title={t`Preview`} />
          <ListCard>
            {units.slice(0, MAX_UNIT_COUNT).map((unit, index) => (
              <ListRow
                key={index}
                leading={course.ordered && <UnitNumber seq={firstSeq + index} />}
                title={unit.title}
                description={describeMaterial(unit.material_url)}
                badge={
                  lowercaseTitles.includes(unit.title.toLowerCase()) && (
                    <Pill label={t`Already in the course`} tone="warning" />
                  )
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </FormScreen>
  );
}

function formatSubmitLabel(unitCount: number): string {
  return unitCount === 0
    ? t`Add units`
    : plural(unitCount, { one: "Add # unit", other: "Add # units" });
}

const styles = StyleSheet.create({
  input: { height: 160 },
});
