import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { TimeRangeFields } from "@/components/forms/TimeRangeFields";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useClientId } from "@/hooks/clientId";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { type ClassFormOptions, createClass, updateClass } from "@/queries/classes";
import type { CourseClass } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { createNameSchema } from "@/utils/schemas";

import { WeekdaysField } from "./WeekdaysField";

const classSchema = z
  .object({
    name: createNameSchema("Enter the class’s name."),
    course_id: z.string().min(1, "Choose a course."),
    teacher_id: z.string().min(1, "Choose a teacher."),
    weekdays: z.array(z.number()).min(1, "Choose at least one day."),
    start_time: z.string().min(1, "Choose a time."),
    end_time: z.string().min(1, "Choose a time."),
  })
  .refine((values) => values.end_time > values.start_time, {
    path: ["end_time"],
    error: "Choose a time after the start.",
  });

interface ClassFormProps extends ClassFormOptions {
  title: string;
  /** Undefined for a new class. */
  courseClass: CourseClass | undefined;
}

export function ClassForm({ title, courseClass, courses, teachers }: ClassFormProps) {
  const { closeScreen } = useScreenExit();
  const newClassId = useClientId();
  const form = useApiForm({
    schema: classSchema,
    defaultValues: {
      name: courseClass?.name ?? "",
      course_id: courseClass?.course_id ?? getDefaultOptionId(courses),
      teacher_id: courseClass?.teacher?.is_active
        ? courseClass.teacher.id
        : getDefaultOptionId(teachers),
      weekdays: courseClass?.weekdays ?? [],
      start_time: courseClass?.start_time ?? "",
      end_time: courseClass?.end_time ?? "",
    },
    onSubmit: async ({ course_id, ...values }) => {
      if (courseClass) {
        await updateClass(courseClass.id, values);
      } else {
        await createClass({ id: newClassId, course_id, ...values });
      }
      showSnackbar("Class saved");
      closeScreen();
    },
  });

  return (
    <FormScreen
      overline={courseClass?.course_title ?? "Classes"}
      title={title}
      form={form}
      submitLabel="Save class"
    >
      <Card>
        <TextField control={form.control} name="name" label="Class name" autoCapitalize="words" />
        {!courseClass && (
          <SelectField
            control={form.control}
            name="course_id"
            label="Course"
            options={courses.map((course) => ({ value: course.id, label: course.title }))}
          />
        )}
        <SelectField
          control={form.control}
          name="teacher_id"
          label="Teacher"
          hint="Invited teachers appear here once they accept."
          options={teachers.map((teacher) => ({
            value: teacher.id,
            label: teacher.display_name,
            description: teacher.email,
          }))}
        />
      </Card>
      <Card>
        <WeekdaysField control={form.control} name="weekdays" label="Days" />
        <TimeRangeFields
          control={form.control}
          start={{ name: "start_time", label: "Starts" }}
          end={{ name: "end_time", label: "Ends" }}
        />
        {courseClass && (
          <Text variant="caption" color="textSecondary">
            New days and times apply to lessons that have not started. Past attendance stays as it
            is.
          </Text>
        )}
      </Card>
      <TimezoneNote />
    </FormScreen>
  );
}

/** Returns the id to preselect if there is exactly one option, or else "". */
function getDefaultOptionId(options: { id: string }[]): string {
  const [firstOption] = options;
  return firstOption && options.length === 1 ? firstOption.id : "";
}
