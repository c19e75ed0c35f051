import { t } from "@lingui/core/macro";
import type { Control } from "react-hook-form";
import { z } from "zod";

import type { CourseClass, StaffMember } from "@/services/generated/api.schemas";
import { addDays, formatClockTime, formatFullDate } from "@/utils/dates";
import type { MergeRules } from "@/utils/merge";
import { formatWeekdays } from "@/utils/schedules";
import { createNameSchema, weekdaysSchema } from "@/utils/schemas";
import { joinDetails } from "@/utils/text";

const optionalDateSchema = z.string().transform((date) => date || null);

export function createClassSchema() {
  return z
    .object({
      name: createNameSchema(t`Enter the class’s name.`),
      course_id: z.string().min(1, t`Choose a course.`),
      teacher_id: z.string().min(1, t`Choose a teacher.`),
      weekdays: weekdaysSchema,
      start_time: z.string().min(1, t`Choose a time.`),
      end_time: z.string().min(1, t`Choose a time.`),
      effective_date: optionalDateSchema,
      first_date: optionalDateSchema,
      last_date: optionalDateSchema,
      copies_students: z.boolean(),
    })
    .refine(({ first_date, last_date }) => !first_date || !last_date || first_date <= last_date, {
      path: ["last_date"],
      error: t`The last day can’t be before the first.`,
    })
    .refine((values) => values.end_time > values.start_time, {
      path: ["end_time"],
      error: t`Choose a time after the start.`,
    });
}

type ClassSchema = ReturnType<typeof createClassSchema>;
type ClassValues = z.input<ClassSchema>;
export type ClassControl = Control<ClassValues, unknown, z.output<ClassSchema>>;

export const EMPTY_CLASS_VALUES: ClassValues = {
  name: "",
  course_id: "",
  teacher_id: "",
  weekdays: [],
  start_time: "",
  end_time: "",
  effective_date: "",
  first_date: "",
  last_date: "",
  copies_students: false,
};

export function getClassValues(courseClass: CourseClass): ClassValues {
  const { name, course_id, teacher, weekdays, start_time, end_time, ending_schedule } = courseClass;
  return {
    name,
    course_id,
    teacher_id: teacher?.is_active ? teacher.id : "",
    weekdays,
    start_time,
    end_time,
    effective_date: ending_schedule ? addDays(ending_schedule.last_date, 1) : "",
    first_date: courseClass.first_date ?? "",
    last_date: courseClass.last_date ?? "",
    copies_students: false,
  };
}

/** The new term starts on the day after `sourceClass` ends. */
export function getDuplicateValues(sourceClass: CourseClass): ClassValues {
  return {
    ...getClassValues(sourceClass),
    name: t`${{ className: sourceClass.name }} (new term)`,
    effective_date: "",
    first_date: sourceClass.last_date ? addDays(sourceClass.last_date, 1) : "",
    last_date: "",
    copies_students: true,
  };
}

export function buildClassMergeRules(teachers: StaffMember[]): MergeRules<ClassValues> {
  function formatTeacher(values: ClassValues): string {
    if (values.teacher_id === "") {
      return t`No teacher`;
    }
    const teacher = teachers.find(({ id }) => id === values.teacher_id);
    return teacher ? joinDetails(teacher.display_name, teacher.email) : t`A new teacher`;
  }

  return {
    name: { label: t`Class name`, formatValue: (values) => values.name },
    course_id: null,
    teacher_id: { label: t`Teacher`, formatValue: formatTeacher },
    weekdays: { label: t`Days`, formatValue: (values) => formatWeekdays(values.weekdays) },
    start_time: { label: t`Starts`, formatValue: (values) => formatClockTime(values.start_time) },
    end_time: { label: t`Ends`, formatValue: (values) => formatClockTime(values.end_time) },
    effective_date: {
      label: t`Days and times from`,
      formatValue: (values) => formatOptionalDate(values.effective_date, t`Today`),
    },
    first_date: {
      label: t`First day`,
      formatValue: (values) => formatOptionalDate(values.first_date, t`None`),
    },
    last_date: {
      label: t`Last day`,
      formatValue: (values) => formatOptionalDate(values.last_date, t`None`),
    },
    copies_students: null,
  };
}

function formatOptionalDate(date: string, emptyText: string): string {
  return date === "" ? emptyText : formatFullDate(date);
}
