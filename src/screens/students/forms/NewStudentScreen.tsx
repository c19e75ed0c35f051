import { t } from "@lingui/core/macro";
import { FormProvider, useWatch } from "react-hook-form";

import { CheckboxField } from "@/components/forms/CheckboxField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Card } from "@/components/ui/Card";
import { useToday } from "@/hooks/academyTime";
import { useClientId } from "@/hooks/clientId";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { useClassesQuery } from "@/queries/classes";
import { createStudent } from "@/queries/students";
import type { CourseClass } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { buildClassOption, hasClassEnded } from "@/utils/schedules";

import { usePlausibilityCheck } from "./plausibilityCheck";
import { createNewStudentSchema } from "./schemas";
import { StudentFields } from "./StudentFields";

export function NewStudentScreen() {
  const { replaceScreen } = useScreenExit();
  const id = useClientId();
  const today = useToday();
  const classesQuery = useClassesQuery();
  const saveStudent = usePlausibilityCheck(t`Add anyway`);
  const form = useApiForm({
    schema: createNewStudentSchema(),
    defaultValues: buildDefaultValues(today),
    async onSubmit({ hasPaperConsent, class_id, ...fields }) {
      const student = await saveStudent({
        values: fields,
        write: (checksPlausibility) =>
          createStudent({
            id,
            class_id: class_id ?? undefined,
            checks_plausibility: checksPlausibility,
            ...fields,
          }),
        onConfirm: form.submitForm,
      });
      replaceScreen("Student", { studentId: student.id });
      showSnackbar(t`${{ studentName: student.name }} added`);
    },
  });
  const hasPaperConsent = useWatch({ control: form.control, name: "hasPaperConsent" });

  return (
    <FormScreen
      overline={t`Students`}
      title={t`New student`}
      form={form}
      submitLabel={t`Add student`}
    >
      <Card>
        <FormProvider {...form}>
          <StudentFields />
        </FormProvider>
        <SelectField
          control={form.control}
          name="class_id"
          label={t`Class`}
          options={buildClassOptions(classesQuery.lastData ?? [], today)}
        />
        {classesQuery.lastData === undefined && classesQuery.error !== null && (
          <ErrorBanner
            message={t`We couldn’t load the classes.`}
            onRetry={classesQuery.refreshQuery}
          />
        )}
      </Card>
      <Card>
        <CheckboxField
          control={form.control}
          name="hasPaperConsent"
          label={t`A guardian has signed a paper consent`}
          hint={t`For a student under 14, attendance and grades need consent, on paper or in the app.`}
        />
        {hasPaperConsent && (
          <>
            <TextField
              control={form.control}
              name="paper_consent.guardian_name"
              label={t`Guardian’s full name`}
              autoCapitalize="words"
              autoComplete="off"
            />
            <DateTimeField
              control={form.control}
              name="paper_consent.signed_on"
              label={t`Signed on`}
              mode="date"
            />
          </>
        )}
      </Card>
    </FormScreen>
  );
}

function buildDefaultValues(today: string) {
  return {
    name: "",
    birth_date: "",
    school_level: undefined,
    class_id: null,
    hasPaperConsent: false,
    paper_consent: { guardian_name: "", signed_on: today },
  } as const;
}

function buildClassOptions(classes: CourseClass[], today: string) {
  const classOptions = classes
    .filter((courseClass) => !hasClassEnded(courseClass, today))
    .map(buildClassOption);
  return [...classOptions, { value: null, label: t`No class yet` }];
}
