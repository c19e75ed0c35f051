import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import type { ApiForm } from "@/hooks/forms";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import { formatTime } from "@/utils/dates";

import { type AttendanceOutput, type AttendanceValues, isAttendedStatus } from "./attendanceSchema";

interface AttendanceTimeFieldsProps {
  form: ApiForm<AttendanceValues, AttendanceOutput>;
  day: AttendanceDay | undefined;
}

export function AttendanceTimeFields({ form, day }: AttendanceTimeFieldsProps) {
  const [status, arrivalTime, departureTime] = useWatch({
    control: form.control,
    name: ["status", "arrival_time", "departure_time"],
  });
  if (!isAttendedStatus(status)) {
    return null;
  }
  const lastFilledField = departureTime ? "departure_time" : "arrival_time";
  return (
    <>
      <Row wraps style={styles.fields}>
        <DateTimeField
          control={form.control}
          name="arrival_time"
          label="Arrived"
          mode="time"
          initialPickerValue={day && formatTime(day.starts_at)}
          style={styles.field}
        />
        <DateTimeField
          control={form.control}
          name="departure_time"
          label="Left"
          mode="time"
          initialPickerValue={day && formatTime(day.ends_at)}
          style={styles.field}
        />
      </Row>
      {Boolean(arrivalTime || departureTime) && (
        <Button
          label={departureTime ? "Clear departure time" : "Clear arrival time"}
          variant="text"
          isCompact
          onPress={() => form.setValue(lastFilledField, "", { shouldDirty: true })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start" },
  field: { flexGrow: 1, flexBasis: 110 },
});
