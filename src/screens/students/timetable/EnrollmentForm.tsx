import { t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { SelectField } from "@/components/forms/SelectField";
import { WeekdaysField } from "@/components/forms/WeekdaysField";
import { useTimetableWrite } from "@/components/timetable/useTimetableWrite";
import { Card } from "@/components/ui/Card";
import { useToday } from "@/hooks/academyTime";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { changeEnrollment, type EnrollmentOptions, enrollStudents } from "@/queries/enrollments";
import type { CourseClass, Student, StudentEnrollment } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { addDays } from "@/utils/dates";
import { buildClassOption } from "@/utils/schedules";
import { weekdaysSchema } from "@/utils/schemas";

const enrollmentSchema = z.object({
  class_id: z.string().min(1, { error: () => t`Choose a class.` }),
  course_id: z.string().min(1, { error: () => t`Choose a course.` }),
  weekdays: weekdaysSchema,
  started_at: z.string(),
});

type EnrollmentValues = z.infer<typeof enrollmentSchema>;

interface EnrollmentFormProps extends EnrollmentOptions {
  title: string;
  student: Student;
  /** The enrollment to change. Undefined for a new one. */
  enrollment: StudentEnrollment | undefined;
}

export function EnrollmentForm({
  title,
  student,
  enrollment,
  classes,
  courses,
}: EnrollmentFormProps) {
  const { closeScreen } = useScreenExit();
  const { writeTimetable, changeSheet } = useTimetableWrite();
  const today = useToday();
  const findClass = (classId: string | null) => classes.find(({ id }) => id === classId);

  function saveEnrollment({ class_id, ...values }: EnrollmentValues) {
    return writeTimetable({
      overline: student.name,
      title: enrollment ? t`Change the timetable?` : t`Enrol in this class?`,
      confirmLabel: enrollment ? t`Save change` : t`Enrol`,
      write: (params) =>
        enrollment
          ? changeEnrollment(enrollment.id, { class_id, ...values }, params)
          : enrollStudents(class_id, { student_ids: [student.id], ...values }, params),
      onSaved: () => {
        showSnackbar(
          enrollment ? t`Timetable changed` : t`${{ studentName: student.name }} enrolled`,
        );
        closeScreen();
      },
    });
  }

  const form = useApiForm({
    schema: enrollmentSchema,
    defaultValues: enrollment
      ? buildChangeValues(enrollment, findClass(enrollment.class_id), today)
      : { class_id: "", course_id: "", weekdays: [], started_at: today },
    onSubmit: saveEnrollment,
  });
  const { control } = form;
  const selectedClass = findClass(useWatch({ control, name: "class_id" }));

  function applyClassDefaults(classId: string | null) {
    const courseClass = findClass(classId);
    if (courseClass === undefined || courseClass === selectedClass) {
      return;
    }
    const hasOwnCourse = selectedClass && form.getValues("course_id") !== selectedClass.course_id;
    if (!hasOwnCourse) {
      form.setValue("course_id", courseClass.course_id, { shouldValidate: true });
    }
    form.setValue("weekdays", courseClass.weekdays, { shouldValidate: true });
  }

  return (
    <FormScreen
      overline={student.name}
      title={title}
      form={form}
      submitLabel={enrollment ? t`Review change` : t`Enrol student`}
    >
      <Card>
        <SelectField
          control={control}
          name="class_id"
          label={t`Class`}
          options={classes.map(buildClassOption)}
          onPick={applyClassDefaults}
        />
        {selectedClass && (
          <>
            <WeekdaysField
              control={control}
              name="weekdays"
              label={t`Days`}
              options={selectedClass.weekdays}
            />
            <SelectField
              control={control}
              name="course_id"
              label={t`Course`}
              options={courses.map((course) => ({ value: course.id, label: course.title }))}
            />
          </>
        )}
      </Card>
      <Card>
        <DateTimeField
          control={control}
          name="started_at"
          label={t`First day`}
          hint={enrollment && t`Earlier lessons stay as they are.`}
          mode="date"
        />
      </Card>
      {changeSheet}
    </FormScreen>
  );
}

function buildChangeValues(
  enrollment: StudentEnrollment,
  courseClass: CourseClass | undefined,
  today: string,
): EnrollmentValues {
  const classWeekdays = courseClass?.weekdays ?? [];
  return {
    class_id: enrollment.class_id,
    course_id: enrollment.course_id,
    weekdays: classWeekdays.filter((day) => enrollment.own_weekdays?.includes(day) ?? true),
    // Tomorrow, because the family has already planned today.
    started_at: enrollment.started_at >= today ? enrollment.started_at : addDays(today, 1),
  };
}
