import { t } from "@lingui/core/macro";
import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";

import { getStatusStyle } from "@/components/attendance/statusStyles";
import { Field, type FormFieldProps } from "@/components/forms/Field";
import { Button } from "@/components/ui/Button";
import { OptionRow } from "@/components/ui/OptionRow";
import { Pill } from "@/components/ui/Pill";
import { useToday } from "@/hooks/academyTime";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import { toggleItem } from "@/utils/arrays";
import { formatRelativeDay, formatTimeRange } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const PAGE_SIZE = 5;

/** A field whose value is the lesson ids of the selected `days`. */
export function LessonsField<Input extends FieldValues, Output>({
  control,
  name,
  days,
  ...fieldProps
}: FormFieldProps<Input, Output> & { days: AttendanceDay[] }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const absenceCount = days.filter((day) => day.status === "absent").length;
  const [visibleCount, setVisibleCount] = useState(absenceCount + PAGE_SIZE);
  const today = useToday();
  return (
    <Field {...fieldProps} errorMessage={fieldState.error?.message} focusRef={ref}>
      <View>
        {days.slice(0, visibleCount).map((day) => (
          <OptionRow
            key={day.lesson_id}
            role="checkbox"
            label={formatRelativeDay(day.date, today)}
            description={joinDetails(day.class_name, formatTimeRange(day.starts_at, day.ends_at))}
            trailing={day.status === "absent" && <Pill {...getStatusStyle("absent")} />}
            isSelected={value.includes(day.lesson_id)}
            onPress={() => onChange(toggleItem(value, day.lesson_id))}
          />
        ))}
        {days.length > visibleCount && (
          <Button
            label={t`Show later classes`}
            variant="text"
            isCompact
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </View>
    </Field>
  );
}
