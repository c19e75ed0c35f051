import { z } from "zod";

import type { CourseClass, StaffMember } from "@/services/generated/api.schemas";
import type { MergeRules } from "@/utils/merge";
import { formatWeekdays } from "@/utils/schedules";
import { createNameSchema, weekdaysSchema } from "@/utils/schemas";
import { joinDetails } from "@/utils/text";

export const classSchema = z
  .object({
    name: createNameSchema("Enter the class’s name."),
    course_id: z.string().min(1, "Choose a course."),
    teacher_id: z.string().min(1, "Choose a teacher."),
    weekdays: weekdaysSchema,
    start_time: z.string().min(1, "Choose a time."),
    end_time: z.string().min(1, "Choose a time."),
  })
  .refine((values) => values.end_time > values.start_time, {
    path: ["end_time"],
    error: "Choose a time after the start.",
  });

type ClassValues = z.input<typeof classSchema>;

export function getClassValues(courseClass: CourseClass): ClassValues {
  const { name, course_id, teacher, weekdays, start_time, end_time } = courseClass;
  return {
    name,
    course_id,
    teacher_id: teacher?.is_active ? teacher.id : "",
    weekdays,
    start_time,
    end_time,
  };
}

export function buildClassMergeRules(teachers: StaffMember[]): MergeRules<ClassValues> {
  function formatTeacher(values: ClassValues): string {
    if (values.teacher_id === "") {
      return "No teacher";
    }
    const teacher = teachers.find(({ id }) => id === values.teacher_id);
    return teacher ? joinDetails(teacher.display_name, teacher.email) : "A new teacher";
  }

  return {
    name: { label: "Class name", formatValue: (values) => values.name },
    course_id: null,
    teacher_id: { label: "Teacher", formatValue: formatTeacher },
    weekdays: { label: "Days", formatValue: (values) => formatWeekdays(values.weekdays) },
    start_time: { label: "Starts", formatValue: (values) => values.start_time },
    end_time: { label: "Ends", formatValue: (values) => values.end_time },
  };
}
