import { z } from "zod";

import { CheckboxField } from "@/components/forms/CheckboxField";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { TRACKS } from "@/components/learning/tracks";
import { Card } from "@/components/ui/Card";
import { useClientId } from "@/hooks/clientId";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { createCourse, fetchCourse, updateCourse } from "@/queries/courses";
import type { Course } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import type { MergeRules } from "@/utils/merge";
import { createNameSchema } from "@/utils/schemas";

const TRACK_OPTIONS = Object.entries(TRACKS).map(([value, { label }]) => ({ value, label }));

const courseSchema = z.object({
  title: createNameSchema("Enter the course’s title."),
  track: z.custom<Course["track"]>(Boolean, "Choose a track."),
  ordered: z.boolean(),
});

type CourseValues = z.input<typeof courseSchema>;

const MERGE_RULES: MergeRules<CourseValues> = {
  title: { label: "Course title", formatValue: ({ title }) => title },
  track: { label: "Track", formatValue: ({ track }) => TRACKS[track].label },
  ordered: { label: "Number the units", formatValue: ({ ordered }) => (ordered ? "On" : "Off") },
};

export function CourseFormScreen({ route }: StackScreenProps<"CourseForm">) {
  const { closeScreen, replaceScreen } = useScreenExit();
  const course = route.params?.course;
  const newCourseId = useClientId();
  const form = useEditForm({
    schema: courseSchema,
    defaultValues: course
      ? getCourseValues(course)
      : { title: "", track: undefined, ordered: true },
    record: course,
    fetchRecord: fetchCourse,
    getRecordValues: getCourseValues,
    mergeRules: MERGE_RULES,
    onSubmit: async (values, baseCourse) => {
      if (baseCourse) {
        await updateCourse(baseCourse.id, { ...values, base_version: baseCourse.version });
        closeScreen();
      } else {
        await createCourse({ id: newCourseId, ...values });
        replaceScreen("Course", { courseId: newCourseId });
      }
      showSnackbar("Course saved");
    },
  });

  return (
    <FormScreen
      overline="Courses"
      title={course ? "Edit course" : "New course"}
      form={form}
      submitLabel="Save course"
    >
      <Card>
        <TextField
          control={form.control}
          name="title"
          label="Course title"
          hint="Parents see this title on Home."
          autoCapitalize="words"
        />
        <ChoiceField control={form.control} name="track" label="Track" options={TRACK_OPTIONS} />
      </Card>
      <Card>
        <CheckboxField
          control={form.control}
          name="ordered"
          label="Number the units"
          hint="Turn this off if students take the units in any order."
        />
      </Card>
    </FormScreen>
  );
}

function getCourseValues({ title, track, ordered }: Course): CourseValues {
  return { title, track, ordered };
}
