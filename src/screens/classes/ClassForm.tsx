import { FormScreen } from "@/components/forms/FormScreen";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { TimeRangeFields } from "@/components/forms/TimeRangeFields";
import { WeekdaysField } from "@/components/forms/WeekdaysField";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useClientId } from "@/hooks/clientId";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import { type ClassFormOptions, createClass, fetchClass, updateClass } from "@/queries/classes";
import type { CourseClass } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

import { buildClassMergeRules, classSchema, getClassValues } from "./classSchema";

interface ClassFormProps extends ClassFormOptions {
  title: string;
  /** Undefined for a new class. */
  courseClass: CourseClass | undefined;
}

export function ClassForm({ title, courseClass, courses, teachers }: ClassFormProps) {
  const { closeScreen } = useScreenExit();
  const newClassId = useClientId();
  const form = useEditForm({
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
    record: courseClass,
    fetchRecord: fetchClass,
    getRecordValues: getClassValues,
    mergeRules: buildClassMergeRules(teachers),
    onSubmit: async ({ course_id, ...values }, baseClass) => {
      if (baseClass) {
        await updateClass(baseClass.id, { ...values, base_version: baseClass.version });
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
