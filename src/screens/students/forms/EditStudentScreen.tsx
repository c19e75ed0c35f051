import { t } from "@lingui/core/macro";
import { FormProvider } from "react-hook-form";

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
import { getSchoolLevelLabel } from "@/utils/schoolLevels";

import { usePlausibilityCheck } from "./plausibilityCheck";
import { createStudentSchema, type StudentValues } from "./schemas";
import { StudentFields } from "./StudentFields";

function createMergeRules(): MergeRules<StudentValues> {
  return {
    name: { label: t`Full name`, formatValue: (values) => values.name },
    birth_date: {
      label: t`Date of birth`,
      formatValue: (values) => formatFullDate(values.birth_date),
    },
    school_level: {
      label: t`School level`,
      formatValue: (values) => getSchoolLevelLabel(values.school_level),
    },
  };
}

export function EditStudentScreen({ route }: StackScreenProps<"EditStudent">) {
  const { closeScreen } = useScreenExit();
  const { student } = route.params;
  const saveStudent = usePlausibilityCheck(t`Save anyway`);
  const form = useEditForm({
    schema: createStudentSchema(),
    defaultValues: getStudentValues(student),
    record: student,
    fetchRecord: fetchStudent,
    getRecordValues: getStudentValues,
    mergeRules: createMergeRules(),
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
      showSnackbar(t`Changes saved`);
    },
  });

  return (
    <FormScreen overline={student.name} title={t`Edit student`} form={form} submitLabel={t`Save`}>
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
