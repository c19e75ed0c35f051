import { t } from "@lingui/core/macro";
import { useState } from "react";
import { View } from "react-native";

import { describeKioskSource } from "@/components/attendance/kioskSourceText";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { SelectField } from "@/components/forms/SelectField";
import { TextField } from "@/components/forms/TextField";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { fetchHistoryEntry, saveAttendance } from "@/queries/attendance";
import type { AttendanceHistoryEntry } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { formatDay, formatDayAndTime, formatTimeRange } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import {
  attendanceSchema,
  createAttendanceMergeRules,
  getDayValues,
  getInitialDayValues,
  getNewDayValues,
  listStatusOptions,
} from "./attendanceSchema";
import { AttendanceTimeFields } from "./AttendanceTimeFields";
import { RemoveRecordButton } from "./RemoveRecordButton";

export function AttendanceFormScreen({ route }: StackScreenProps<"AttendanceForm">) {
  const { closeScreen } = useScreenExit();
  const { studentId, studentName, classes, entry } = route.params;
  const day = entry?.day;
  const [isStatusChosen, setIsStatusChosen] = useState(false);

  function closeForm(message: string) {
    showSnackbar(message);
    closeScreen();
  }

  const form = useEditForm({
    schema: attendanceSchema,
    defaultValues: day ? getInitialDayValues(day) : getNewDayValues(classes[0]?.id),
    record: entry,
    fetchRecord: (baseEntry) => fetchHistoryEntry(studentId, baseEntry.day),
    getRecordValues: (savedEntry) => getDayValues(savedEntry.day),
    mergeRules: createAttendanceMergeRules(),
    async onSubmit(values, baseEntry) {
      await saveAttendance(studentId, {
        ...values,
        status: values.status === "automatic" ? null : values.status,
        base_version: baseEntry?.version,
      });
      closeForm(t`Attendance saved`);
    },
  });

  function handleArrivalPick() {
    if (!isStatusChosen) {
      form.setValue("status", "automatic", { shouldDirty: true });
    }
  }

  return (
    <FormScreen
      overline={studentName}
      title={day ? formatDay(day.date) : t`Add a day`}
      form={form}
      submitLabel={t`Save`}
    >
      {entry?.reported_reason && (
        <Banner
          tone="info"
          icon="message-text-outline"
          message={t`A guardian reported an absence: ${{ reason: entry.reported_reason }}`}
        />
      )}
      <Card>
        {day ? (
          <View>
            <Text variant="heading">{day.class_name}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(formatTimeRange(day.starts_at, day.ends_at), describeKioskSource(day))}
            </Text>
          </View>
        ) : (
          <>
            <SelectField
              control={form.control}
              name="class_id"
              label={t`Class`}
              options={classes.map(({ id, name }) => ({ value: id, label: name }))}
            />
            <DateTimeField control={form.control} name="date" label={t`Date`} mode="date" />
          </>
        )}
        <ChoiceField
          control={form.control}
          name="status"
          label={t`Status`}
          options={listStatusOptions()}
          onPick={() => setIsStatusChosen(true)}
        />
        <AttendanceTimeFields form={form} day={day} onArrivalPick={handleArrivalPick} />
        <TextField
          control={form.control}
          name="note"
          label={t`Note`}
          hint={t`Optional. The student’s guardians can read it.`}
          multiline
        />
      </Card>
      {entry && <LastChange entry={entry} />}
      <TimezoneNote />
      {entry?.day.status && (
        <RemoveRecordButton
          studentId={studentId}
          entry={entry}
          onConfirm={() => form.reset()}
          onRemoved={() => closeForm(t`Record removed`)}
        />
      )}
    </FormScreen>
  );
}

function LastChange({ entry }: { entry: AttendanceHistoryEntry }) {
  if (entry.changed_at === null) {
    return null;
  }
  const authorName = entry.changed_by_name;
  const dayAndTime = formatDayAndTime(entry.changed_at);
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {authorName ? t`Recorded by ${authorName} on ${dayAndTime}` : t`Recorded on ${dayAndTime}`}
    </Text>
  );
}
