import { useFormState, useWatch } from "react-hook-form";

import { OptionalDateField } from "@/components/forms/OptionalDateField";
import { TimeRangeFields } from "@/components/forms/TimeRangeFields";
import { WeekdaysField } from "@/components/forms/WeekdaysField";
import { Card } from "@/components/ui/Card";

import type { ClassControl } from "./classSchema";

export function ClassScheduleFields({
  control,
  isEdit,
}: {
  control: ClassControl;
  isEdit: boolean;
}) {
  const { dirtyFields, defaultValues } = useFormState({ control });
  const firstDate = useWatch({ control, name: "first_date" });
  const hasScheduleChange = Boolean(
    dirtyFields.weekdays ||
    dirtyFields.start_time ||
    dirtyFields.end_time ||
    defaultValues?.effective_date,
  );
  return (
    <>
      <Card>
        <WeekdaysField control={control} name="weekdays" label="Days" />
        <TimeRangeFields
          control={control}
          start={{ name: "start_time", label: "Starts" }}
          end={{ name: "end_time", label: "Ends" }}
        />
        {isEdit && hasScheduleChange && (
          <OptionalDateField
            control={control}
            name="effective_date"
            label="Days and times from"
            hint="Leave empty to change every lesson that has not started."
          />
        )}
      </Card>
      <Card>
        <OptionalDateField
          control={control}
          name="first_date"
          label="First day"
          hint="Leave empty for a class that is running or starts now."
        />
        <OptionalDateField
          control={control}
          name="last_date"
          label="Last day"
          hint="Leave empty for a class that keeps going."
          initialPickerValue={firstDate}
        />
      </Card>
    </>
  );
}
