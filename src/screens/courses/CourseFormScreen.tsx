import { t } from "@lingui/core/macro";
import { z } from "zod";

import { CheckboxField } from "@/components/forms/CheckboxField";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { TRACKS } from "@/components/learning/tracks";
import { Card } from "@/components/ui/Card";
import type { Option } from "@/components/ui/Chip";
import { useClientId } from "@/hooks/clientId";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { createCourse, fetchCourse, updateCourse } from "@/queries/courses";
import type { Course } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import type { MergeRules } from "@/utils/merge";
import { createNameSchema } from "@/utils/schemas";

function createCourseSchema() {
  return z.object({
    title: createNameSchema(t`Enter the course’s title.`),
    track: z.custom<Course["track"]>(Boolean, t`Choose a track.`),
    ordered: z.boolean(),
  });
}

type CourseValues = z.input<ReturnType<typeof createCourseSchema>>;

function createMergeRules(): MergeRules<CourseValues> {
  return {
    title: { label: t`Course title`, formatValue: ({ title }) => title },
    track: { label: t`Track`, formatValue: ({ track }) => t(TRACKS[track].label) },
    ordered: {
      label: t`Number the units`,
      formatValue: ({ ordered }) => (ordered ? t`On` : t`Off`),
    },
  };
}

export function CourseFormScreen({ route }: StackScreenProps<"CourseForm">) {
  const { closeScreen, replaceScreen } = useScreenExit();
  const course = route.params?.course;
  const newCourseId = useClientId();
  const form = useEditForm({
    schema: createCourseSchema(),
    defaultValues: course
      ? getCourseValues(course)
      : { title: "", track: undefined, ordered: true },
    record: course,
    fetchRecord: fetchCourse,
    getRecordValues: getCourseValues,
    mergeRules: createMergeRules(),
    onSubmit: async (values, baseCourse) => {
      if (baseCourse) {
        await updateCourse(baseCourse.id, { ...values, base_version: baseCourse.version });
        closeScreen();
      } else {
        await createCourse({ id: newCourseId, ...values });
        replaceScreen("Course", { courseId: newCourseId });
      }
      showSnackbar(t`Course saved`);
    },
  });

  return (
    <FormScreen
      overline={t`Courses`}
      title={course ? t`Edit course` : t`New course`}
      form={form}
      submitLabel={t`Save course`}
    >
      <Card>
        <TextField
          control={form.control}
          name="title"
          label={t`Course title`}
          hint={t`Parents see this title on Home.`}
          autoCapitalize="words"
        />
        <ChoiceField
          control={form.control}
          name="track"
          label={t`Track`}
          options={listTrackOptions()}
        />
      </Card>
      <Card>
        <CheckboxField
          control={form.control}
          name="ordered"
          label={t`Number the units`}
          hint={t`Turn this off if students take the units in any order.`}
        />
      </Card>
    </FormScreen>
  );
}

function getCourseValues({ title, track, ordered }: Course): CourseValues {
  return { title, track, ordered };
}

function listTrackOptions(): Option<string>[] {
  return Object.entries(TRACKS).map(([value, { label }]) => ({ value, label: t(label) }));
}
