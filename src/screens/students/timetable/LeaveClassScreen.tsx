import { t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { useTimetableWrite } from "@/components/timetable/useTimetableWrite";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/academyTime";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { clearEnrollmentEnd, endEnrollment } from "@/queries/enrollments";
import { showSnackbar } from "@/state/snackbarStore";

const leavingSchema = z.object({
  timing: z.enum(["now", "later", "never"]),
  last_date: z.string(),
});

export function LeaveClassScreen({ route }: StackScreenProps<"LeaveClass">) {
  const { student, enrollment } = route.params;
  const { closeScreen } = useScreenExit();
  const { writeTimetable, changeSheet } = useTimetableWrite();
  const today = useToday();
  const className = enrollment.class_name;
  const leavingOptions = [
    { value: "now", label: t({ message: "Now", context: "when a student leaves a class" }) },
    { value: "later", label: t`After a last day` },
  ];
  const stayingOption = { value: "never", label: t`Not leaving` };

  function saveLeaving({ timing, last_date }: z.infer<typeof leavingSchema>) {
    const isStaying = timing === "never";
    return writeTimetable({
      overline: student.name,
      title: isStaying ? t`Stay in ${className}?` : t`Leave ${className}?`,
      confirmLabel: isStaying ? t`Stay in class` : t`Leave class`,
      isDestructive: !isStaying,
      write: (params) =>
        isStaying
          ? clearEnrollmentEnd(enrollment.id, params)
          : endEnrollment(enrollment.id, timing === "later" ? { last_date } : {}, params),
      onSaved: () => {
        showSnackbar(t`Timetable changed`);
        closeScreen();
      },
    });
  }

  const form = useApiForm({
    schema: leavingSchema,
    defaultValues: {
      timing: enrollment.leaves_on ? "later" : "now",
      last_date: enrollment.leaves_on ?? today,
    },
    onSubmit: saveLeaving,
  });
  const timing = useWatch({ control: form.control, name: "timing" });

  return (
    <FormScreen
      overline={student.name}
      title={t`Leave class`}
      form={form}
      submitLabel={t`Review change`}
    >
      <Card>
        <ChoiceField
          control={form.control}
          name="timing"
          label={t`Leaves ${className}`}
          options={enrollment.leaves_on ? [...leavingOptions, stayingOption] : leavingOptions}
        />
        {timing === "later" && (
          <DateTimeField
            control={form.control}
            name="last_date"
            label={t`Last day`}
            hint={t`A lesson on this day still takes place.`}
            mode="date"
          />
        )}
      </Card>
      <Text variant="caption" color="textSecondary">{t`Attendance and results are kept.`}</Text>
      {changeSheet}
    </FormScreen>
  );
}
