import { t } from "@lingui/core/macro";
import { useWatch } from "react-hook-form";

import { TimeRangeFields } from "@/components/forms/TimeRangeFields";
import { Button } from "@/components/ui/Button";
import type { ApiForm } from "@/hooks/forms";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import { formatIsoTime } from "@/utils/dates";

import { type AttendanceOutput, type AttendanceValues, hasTimeFields } from "./attendanceSchema";

interface AttendanceTimeFieldsProps {
  form: ApiForm<AttendanceValues, AttendanceOutput>;
  day: AttendanceDay | undefined;
  onArrivalPick: () => void;
}

export function AttendanceTimeFields({ form, day, onArrivalPick }: AttendanceTimeFieldsProps) {
  const [status, arrivalTime, departureTime] = useWatch({
    control: form.control,
    name: ["status", "arrival_time", "departure_time"],
  });
  if (!hasTimeFields(status)) {
    return null;
  }
  const lastFilledField = departureTime ? "departure_time" : "arrival_time";
  return (
    <>
      <TimeRangeFields
        control={form.control}
        start={{
          name: "arrival_time",
          label: t({ message: "Arrived", context: "time of arrival" }),
          initialPickerValue: day && formatIsoTime(day.starts_at),
          onPick: onArrivalPick,
        }}
        end={{
          name: "departure_time",
          label: t({ message: "Left", context: "time of departure" }),
          initialPickerValue: day && formatIsoTime(day.ends_at),
        }}
      />
      {Boolean(arrivalTime || departureTime) && (
        <Button
          label={departureTime ? t`Clear departure time` : t`Clear arrival time`}
          variant="text"
          isCompact
          onPress={() => form.setValue(lastFilledField, "", { shouldDirty: true })}
        />
      )}
    </>
  );
}
