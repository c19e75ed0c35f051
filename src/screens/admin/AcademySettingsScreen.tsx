import { z } from "zod";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { TimeRangeFields } from "@/components/forms/TimeRangeFields";
import { TimezoneField } from "@/components/forms/TimezoneField";
import { useTimetableWrite } from "@/components/timetable/useTimetableWrite";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAcademy } from "@/hooks/account";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import { fetchAcademy, updateAcademy } from "@/queries/academy";
import type { Academy } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { createIntegerSchema } from "@/utils/integerSchemas";
import type { ComparedField, MergeRules } from "@/utils/merge";
import { createNameSchema, createTextSchema, MAX_PHONE_NUMBER_LENGTH } from "@/utils/schemas";
import { getTimezoneCity } from "@/utils/timezones";

const MAX_GRACE_MINUTES = 120;

const settingsSchema = z.object({
  name: createNameSchema("Enter the academy’s name."),
  phone_number: createTextSchema(MAX_PHONE_NUMBER_LENGTH),
  late_grace_min: createIntegerSchema(0, MAX_GRACE_MINUTES),
  timezone: z.string(),
  message_hours_start: z.string(),
  message_hours_end: z.string(),
});

type SettingsValues = z.input<typeof settingsSchema>;

const MESSAGE_HOURS_FIELD: ComparedField<SettingsValues> = {
  label: "Message hours",
  formatValue: (values) => `${values.message_hours_start} – ${values.message_hours_end}`,
};

const MERGE_RULES: MergeRules<SettingsValues> = {
  name: { label: "Academy name", formatValue: (values) => values.name },
  phone_number: { label: "Phone number", formatValue: (values) => values.phone_number },
  late_grace_min: {
    label: "Grace period",
    formatValue: (values) => `${values.late_grace_min} min`,
  },
  timezone: { label: "Time zone", formatValue: (values) => getTimezoneCity(values.timezone) },
  message_hours_start: MESSAGE_HOURS_FIELD,
  message_hours_end: MESSAGE_HOURS_FIELD,
};

export function AcademySettingsScreen() {
  const { closeScreen } = useScreenExit();
  const academy = useAcademy();
  const { writeTimetable, changeSheet } = useTimetableWrite();
  const form = useEditForm({
    schema: settingsSchema,
    defaultValues: getSettingsValues(academy),
    record: academy,
    fetchRecord: fetchAcademy,
    getRecordValues: getSettingsValues,
    mergeRules: MERGE_RULES,
    onSubmit: (settings, { version }) =>
      writeTimetable({
        title: "Change the time zone?",
        confirmLabel: "Change time zone",
        write: (params) => updateAcademy({ ...settings, base_version: version }, params),
        onSaved: () => {
          showSnackbar("Academy settings saved");
          closeScreen();
        },
      }),
  });

  return (
    <FormScreen overline="Admin" title="Academy settings" form={form} submitLabel="Save settings">
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Academy name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("phone_number")}
        />
        <TextField
          control={form.control}
          name="phone_number"
          label="Phone number"
          hint="Optional. Parents can call it from the app."
          icon="phone-outline"
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="late_grace_min"
          label="Grace period in minutes"
          hint="A student who arrives more than this long after the start is marked late."
          icon="timer-outline"
          inputMode="numeric"
        />
        <TimezoneField
          control={form.control}
          name="timezone"
          label="Time zone"
          hint="If you change it, upcoming lessons keep their clock times."
        />
      </Card>
      <Card>
        <TimeRangeFields
          control={form.control}
          start={{ name: "message_hours_start", label: "Messages from" }}
          end={{ name: "message_hours_end", label: "Messages until" }}
        />
        <Text variant="caption" color="textSecondary">
          Parents can write at any time. Outside these message hours, pushes to staff wait and
          arrive as one. Equal times mean all day.
        </Text>
      </Card>
      {changeSheet}
    </FormScreen>
  );
}

function getSettingsValues(academy: Academy): SettingsValues {
  return {
    name: academy.name,
    phone_number: academy.phone_number,
    late_grace_min: String(academy.late_grace_min),
    timezone: academy.timezone,
    message_hours_start: academy.message_hours_start,
    message_hours_end: academy.message_hours_end,
  };
}
