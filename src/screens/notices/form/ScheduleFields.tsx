import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { CheckboxField } from "@/components/forms/CheckboxField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { TimeRangeFields } from "@/components/forms/TimeRangeFields";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";

import { isLessonType, type NoticeForm } from "./noticeSchema";

// Centres the clear button on the picker, which is below the field's label.
const CLEAR_BUTTON_OFFSET = 28;

/** The date and time fields of the chosen type. */
export function ScheduleFields({ form }: { form: NoticeForm }) {
  const [type, eventDate] = useWatch({ control: form.control, name: ["type", "event_date"] });
  if (type === "closure") {
    return (
      <>
        <DateTimeField control={form.control} name="event_date" label="First day" mode="date" />
        <OptionalDateField
          form={form}
          name="end_date"
          label="Last day"
          hint="Leave empty to close for one day."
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
      form={form}
      name="event_date"
      label="Date"
      hint="Optional. Shows the notice in Coming up."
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
        label="Date"
        mode="date"
        hint={hasClass ? undefined : "To add a lesson to the timetable, send this to one class."}
      />
      {hasClass && (
        <CheckboxField
          control={control}
          name="adds_lesson"
          label="Add this lesson to the timetable"
        />
      )}
      {hasClass && addsLesson && (
        <TimeRangeFields
          control={control}
          start={{ name: "start_time", label: "Starts" }}
          end={{ name: "end_time", label: "Ends" }}
        />
      )}
    </>
  );
}

interface OptionalDateFieldProps {
  form: NoticeForm;
  name: "event_date" | "end_date";
  label: string;
  hint: string;
  initialPickerValue?: string;
}

function OptionalDateField({ form, name, ...fieldProps }: OptionalDateFieldProps) {
  const value = useWatch({ control: form.control, name });
  return (
    <Row style={styles.row}>
      <DateTimeField
        {...fieldProps}
        control={form.control}
        name={name}
        mode="date"
        style={styles.field}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          aria-label={`Clear ${fieldProps.label.toLowerCase()}`}
          style={styles.clearButton}
          onPress={() => form.setValue(name, "", { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
  field: { flex: 1 },
  clearButton: { marginTop: CLEAR_BUTTON_OFFSET },
});
