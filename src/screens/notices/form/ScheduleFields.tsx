import { t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";

import { CheckboxField } from "@/components/forms/CheckboxField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { OptionalDateField } from "@/components/forms/OptionalDateField";
import { TimeRangeFields } from "@/components/forms/TimeRangeFields";

import { isLessonType, type NoticeForm } from "./noticeSchema";

/** The date and time fields of the chosen type. */
export function ScheduleFields({ form }: { form: NoticeForm }) {
  const [type, eventDate] = useWatch({ control: form.control, name: ["type", "event_date"] });
  if (type === "closure") {
    return (
      <>
        <DateTimeField control={form.control} name="event_date" label={t`First day`} mode="date" />
        <OptionalDateField
          control={form.control}
          name="end_date"
          label={t`Last day`}
          hint={t`Leave empty to close for one day.`}
          initialPickerValue={eventDate}
        />
      </>
    );
  }
  if (isLessonType(type)) {
    return <LessonFields form={form} />;
  }
  return (
    <OptionalDateField
      control={form.control}
      name="event_date"
      label={t`Date`}
      hint={t`Optional. Shows the notice in Coming up.`}
    />
  );
}

function LessonFields({ form: { control } }: { form: NoticeForm }) {
  const [classId, addsLesson] = useWatch({ control, name: ["class_id", "adds_lesson"] });
  const hasClass = classId !== null;
  return (
    <>
      <DateTimeField
        control={control}
        name="event_date"
        label={t`Date`}
        mode="date"
        hint={hasClass ? undefined : t`To add a lesson to the timetable, send this to one class.`}
      />
      {hasClass && (
        <CheckboxField
          control={control}
          name="adds_lesson"
          label={t`Add this lesson to the timetable`}
        />
      )}
      {hasClass && addsLesson && (
        <TimeRangeFields
          control={control}
          start={{ name: "start_time", label: t`Starts` }}
          end={{ name: "end_time", label: t`Ends` }}
        />
      )}
    </>
  );
}
