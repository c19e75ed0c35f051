import { t } from "@lingui/core/macro";
import NativeDateTimePicker from "@react-native-community/datetimepicker";
import dayjs from "dayjs";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { uses24HourClock } from "@/utils/dates";

/** Values are "YYYY-MM-DD" in date mode and "HH:mm" in time mode. */
export interface DateTimePickerProps {
  title: string;
  mode: "date" | "time";
  initialValue: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

const VALUE_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

export function DateTimePicker({
  title,
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // The fixed time and date avoid daylight saving transitions in the phone's time zone.
  const initialTimestamp = mode === "date" ? `${initialValue}T12:00` : `2001-01-15T${initialValue}`;
  const [selectedDate, setSelectedDate] = useState(dayjs(initialTimestamp).toDate());

  function confirmDate(date: Date) {
    onConfirm(dayjs(date).format(VALUE_FORMATS[mode]));
  }

  if (Platform.OS === "android") {
    return (
      <NativeDateTimePicker
        mode={mode}
        value={selectedDate}
        is24Hour={uses24HourClock()}
        positiveButton={{ label: t`OK` }}
        negativeButton={{ label: t`Cancel` }}
        onValueChange={(_event, date) => confirmDate(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        value={selectedDate}
        display="spinner"
        // The locale also decides between 12 and 24 hours.
        locale={t({ message: "en-GB", context: "locale of the iOS date picker" })}
        style={styles.spinner}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Button label={t`Done`} onPress={() => confirmDate(selectedDate)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
});
