import { t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { SelectField } from "@/components/forms/SelectField";
import { WeekdaysField } from "@/components/forms/WeekdaysField";
import { Button } from "@/components/ui/Button";
import type { ApiForm } from "@/hooks/forms";
import { useEnrollmentOptionsQuery } from "@/queries/enrollments";
import { weekdaysSchema } from "@/utils/schemas";

export const enrollmentSchema = z.object({
  student_ids: z.array(z.string()).min(1, { error: () => t`Choose at least one student.` }),
  started_at: z.string(),
  // Without these, the server uses the class's course and days.
  course_id: z.string().optional(),
  weekdays: weekdaysSchema.optional(),
});

type EnrollmentValues = z.infer<typeof enrollmentSchema>;

interface EnrollmentFieldsProps {
  form: ApiForm<EnrollmentValues, EnrollmentValues>;
  classId: string;
}

/** The values that all of the chosen students get. */
export function EnrollmentFields(props: EnrollmentFieldsProps) {
  return (
    <>
      <DateTimeField
        control={props.form.control}
        name="started_at"
        label={t`First day`}
        mode="date"
      />
      <CourseAndDaysFields {...props} />
    </>
  );
}

function CourseAndDaysFields({ form, classId }: EnrollmentFieldsProps) {
  const { control } = form;
  const options = useEnrollmentOptionsQuery().lastData;
  const courseClass = options?.classes.find(({ id }) => id === classId);
  const isExpanded = useWatch({ control, name: "course_id" }) !== undefined;
  if (options === undefined || courseClass === undefined) {
    return null;
  }
  if (!isExpanded) {
    const expandFields = () => {
      form.setValue("weekdays", courseClass.weekdays);
      form.setValue("course_id", courseClass.course_id);
    };
    return (
      <Button
        label={t`Choose days and course`}
        icon="tune-variant"
        variant="secondary"
        isCompact
        onPress={expandFields}
      />
    );
  }
  return (
    <>
      <WeekdaysField
        control={control}
        name="weekdays"
        label={t`Days`}
        options={courseClass.weekdays}
      />
      <SelectField
        control={control}
        name="course_id"
        label={t`Course`}
        options={options.courses.map((course) => ({ value: course.id, label: course.title }))}
      />
    </>
  );
}
