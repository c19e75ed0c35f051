import { FormProvider } from "react-hook-form";
import type { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { Card } from "@/components/ui/Card";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { fetchStudent, updateStudent } from "@/queries/students";
import type { Student } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { formatFullDate } from "@/utils/dates";
import type { MergeRules } from "@/utils/merge";
import { SCHOOL_LEVEL_LABELS } from "@/utils/schoolLevels";

import { usePlausibilityCheck } from "./plausibilityCheck";
import { studentSchema } from "./schemas";
import { StudentFields } from "./StudentFields";

type StudentValues = z.input<typeof studentSchema>;

const MERGE_RULES: MergeRules<StudentValues> = {
  name: { label: "Full name", formatValue: (values) => values.name },
  birth_date: {
    label: "Date of birth",
    formatValue: (values) => formatFullDate(values.birth_date),
  },
  school_level: {
    label: "School level",
    formatValue: (values) => SCHOOL_LEVEL_LABELS[values.school_level],
  },
};

export function EditStudentScreen({ route }: StackScreenProps<"EditStudent">) {
  const { closeScreen } = useScreenExit();
  const { student } = route.params;
  const saveStudent = usePlausibilityCheck("Save anyway");
  const form = useEditForm({
    schema: studentSchema,
    defaultValues: getStudentValues(student),
    record: student,
    fetchRecord: fetchStudent,
    getRecordValues: getStudentValues,
    mergeRules: MERGE_RULES,
    async onSubmit(values, { version }) {
      await saveStudent({
        values,
        write: (checksPlausibility) =>
          updateStudent(student.id, {
            ...values,
            base_version: version,
            checks_plausibility: checksPlausibility,
          }),
        onConfirm: form.submitForm,
      });
      closeScreen();
      showSnackbar("Changes saved");
    },
  });

  return (
    <FormScreen overline={student.name} title="Edit student" form={form} submitLabel="Save">
      <Card>
        <FormProvider {...form}>
          <StudentFields />
        </FormProvider>
      </Card>
    </FormScreen>
  );
}

function getStudentValues({ name, birth_date, school_level }: Student): StudentValues {
  return { name, birth_date: birth_date ?? "", school_level };
}
