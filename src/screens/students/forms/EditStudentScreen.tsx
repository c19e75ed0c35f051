import { FormProvider } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { Card } from "@/components/ui/Card";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { updateStudent } from "@/queries/students";
import { showSnackbar } from "@/state/snackbarStore";

import { studentSchema } from "./schemas";
import { StudentFields } from "./StudentFields";

export function EditStudentScreen({ route }: StackScreenProps<"EditStudent">) {
  const { closeScreen } = useScreenExit();
  const { id, name, birth_date, school_level } = route.params.student;
  const form = useApiForm({
    schema: studentSchema,
    defaultValues: { name, birth_date, school_level },
    async onSubmit(values) {
      await updateStudent(id, values);
      closeScreen();
      showSnackbar("Changes saved");
    },
  });

  return (
    <FormScreen overline={name} title="Edit student" form={form} submitLabel="Save">
      <Card>
        <FormProvider {...form}>
          <StudentFields />
        </FormProvider>
      </Card>
    </FormScreen>
  );
}
