import { t } from "@lingui/core/macro";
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
        <WeekdaysField control={control} name="weekdays" label={t`Days`} />
        <TimeRangeFields
          control={control}
          start={{ name: "start_time", label: t`Starts` }}
          end={{ name: "end_time", label: t`Ends` }}
        />
        {isEdit && hasScheduleChange && (
          <OptionalDateField
            control={control}
            name="effective_date"
            label={t`Days and times from`}
            hint={t`Leave empty to change every lesson that has not started.`}
          />
        )}
      </Card>
      <Card>
        <OptionalDateField
          control={control}
          name="first_date"
          label={t`First day`}
          hint={t`Leave empty for a class that is running or starts now.`}
        />
        <OptionalDateField
          control={control}
          name="last_date"
          label={t`Last day`}
          hint={t`Leave empty for a class that keeps going.`}
          initialPickerValue={firstDate}
        />
      </Card>
    </>
  );
}
