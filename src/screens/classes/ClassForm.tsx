import { t } from "@lingui/core/macro";

import { CheckboxField } from "@/components/forms/CheckboxField";
import { FormScreen } from "@/components/forms/FormScreen";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { useTimetableWrite } from "@/components/timetable/useTimetableWrite";
import { Card } from "@/components/ui/Card";
import { useClientId } from "@/hooks/clientId";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import { type ClassFormOptions, createClass, fetchClass, updateClass } from "@/queries/classes";
import type { CourseClass } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";

import { ClassScheduleFields } from "./ClassScheduleFields";
import {
  buildClassMergeRules,
  createClassSchema,
  EMPTY_CLASS_VALUES,
  getClassValues,
  getDuplicateValues,
} from "./classSchema";

interface ClassFormProps extends ClassFormOptions {
  title: string;
  /** Undefined for a new class. */
  courseClass: CourseClass | undefined;
  /** The class that a new class duplicates. */
  sourceClass: CourseClass | undefined;
}

export function ClassForm(props: ClassFormProps) {
  const { title, courseClass, sourceClass, courses, teachers } = props;
  const { closeScreen, popToScreen } = useScreenExit();
  const newClassId = useClientId();
  const { writeTimetable, changeSheet } = useTimetableWrite();
  const form = useEditForm({
    schema: createClassSchema(),
    defaultValues: getDefaultValues(props),
    record: courseClass,
    fetchRecord: fetchClass,
    getRecordValues: getClassValues,
    mergeRules: buildClassMergeRules(teachers),
    onSubmit: ({ course_id, copies_students, effective_date, ...values }, baseClass) => {
      const source_class_id = copies_students ? sourceClass?.id : undefined;
      return writeTimetable({
        overline: values.name,
        title: t`Change the timetable?`,
        confirmLabel: t`Confirm and save`,
        write: (params) =>
          baseClass
            ? updateClass(
                baseClass.id,
                { ...values, effective_date, base_version: baseClass.version },
                params,
              )
            : createClass({ ...values, id: newClassId, course_id, source_class_id }, params),
        onSaved: handleSaved,
      });
    },
  });

  function handleSaved() {
    showSnackbar(t`Class saved`);
    if (sourceClass) {
      popToScreen("Class", { classId: newClassId });
    } else {
      closeScreen();
    }
  }

  return (
    <FormScreen
      overline={courseClass?.course_title ?? t`Classes`}
      title={title}
      form={form}
      submitLabel={t`Save class`}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t`Class name`}
          autoCapitalize="words"
        />
        {!courseClass && (
          <SelectField
            control={form.control}
            name="course_id"
            label={t`Course`}
            options={courses.map((course) => ({ value: course.id, label: course.title }))}
          />
        )}
        <SelectField
          control={form.control}
          name="teacher_id"
          label={t`Teacher`}
          hint={t`Invited teachers appear here once they accept.`}
          options={teachers.map((teacher) => ({
            value: teacher.id,
            label: teacher.display_name,
            description: teacher.email,
          }))}
        />
        {sourceClass && (
          <CheckboxField
            control={form.control}
            name="copies_students"
            label={t`Enrol the students of ${{ className: sourceClass.name }}`}
          />
        )}
      </Card>
      <ClassScheduleFields control={form.control} isEdit={courseClass !== undefined} />
      <TimezoneNote />
      {changeSheet}
    </FormScreen>
  );
}

function getDefaultValues({ courseClass, sourceClass, courses, teachers }: ClassFormProps) {
  const newValues = sourceClass ? getDuplicateValues(sourceClass) : EMPTY_CLASS_VALUES;
  const values = courseClass ? getClassValues(courseClass) : newValues;
  return {
    ...values,
    course_id: values.course_id || getDefaultOptionId(courses),
    teacher_id: values.teacher_id || getDefaultOptionId(teachers),
  };
}

/** Returns the id to preselect if there is exactly one option, or else "". */
function getDefaultOptionId(options: { id: string }[]): string {
  const [firstOption] = options;
  return firstOption && options.length === 1 ? firstOption.id : "";
}
