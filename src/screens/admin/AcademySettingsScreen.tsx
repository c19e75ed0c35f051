import { t } from "@lingui/core/macro";
import { z } from "zod";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { FormScreen } from "@/components/forms/FormScreen";
import { PhoneField } from "@/components/forms/PhoneField";
import { TextField } from "@/components/forms/TextField";
import { TimeRangeFields } from "@/components/forms/TimeRangeFields";
import { TimezoneField } from "@/components/forms/TimezoneField";
import { useTimetableWrite } from "@/components/timetable/useTimetableWrite";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAcademy } from "@/hooks/account";
import { useEditForm } from "@/hooks/editForm";
import { useScreenExit } from "@/hooks/screenExit";
import languageNames from "@/i18n/languageNames.json";
import { type Language, LANGUAGE_OPTIONS } from "@/i18n/languages";
import { fetchAcademy, updateAcademy } from "@/queries/academy";
import type { Academy } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { formatClockTimeRange } from "@/utils/dates";
import { createIntegerSchema } from "@/utils/integerSchemas";
import type { ComparedField, MergeRules } from "@/utils/merge";
import { createNameSchema, createTextSchema, MAX_PHONE_NUMBER_LENGTH } from "@/utils/schemas";
import { getTimezoneCity } from "@/utils/timezones";

const MAX_GRACE_MINUTES = 120;

function createSettingsSchema() {
  return z.object({
    name: createNameSchema(t`Enter the academy’s name.`),
    phone_number: createTextSchema(MAX_PHONE_NUMBER_LENGTH),
    language: z.custom<Language>(),
    late_grace_min: createIntegerSchema(0, MAX_GRACE_MINUTES),
    timezone: z.string(),
    message_hours_start: z.string(),
    message_hours_end: z.string(),
  });
}

type SettingsValues = z.input<ReturnType<typeof createSettingsSchema>>;

function createMergeRules(): MergeRules<SettingsValues> {
  const messageHoursField: ComparedField<SettingsValues> = {
    label: t`Message hours`,
    formatValue: (values) =>
      formatClockTimeRange(values.message_hours_start, values.message_hours_end),
  };
  return {
    name: { label: t`Academy name`, formatValue: (values) => values.name },
    phone_number: { label: t`Phone number`, formatValue: (values) => values.phone_number },
    language: {
      label: t`Academy’s language`,
      formatValue: (values) => languageNames[values.language],
    },
    late_grace_min: {
      label: t`Grace period`,
      formatValue: (values) => t`${{ minutes: values.late_grace_min }} min`,
    },
    timezone: { label: t`Time zone`, formatValue: (values) => getTimezoneCity(values.timezone) },
    message_hours_start: messageHoursField,
    message_hours_end: messageHoursField,
  };
}

export function AcademySettingsScreen() {
  const { closeScreen } = useScreenExit();
  const academy = useAcademy();
  const { writeTimetable, changeSheet } = useTimetableWrite();
  const form = useEditForm({
    schema: createSettingsSchema(),
    defaultValues: getSettingsValues(academy),
    record: academy,
    fetchRecord: fetchAcademy,
    getRecordValues: getSettingsValues,
    mergeRules: createMergeRules(),
    onSubmit: (settings, { version }) =>
      writeTimetable({
        title: t`Change the time zone?`,
        confirmLabel: t`Change time zone`,
        write: (params) => updateAcademy({ ...settings, base_version: version }, params),
        onSaved: () => {
          showSnackbar(t`Academy settings saved`);
          closeScreen();
        },
      }),
  });

  return (
    <FormScreen
      overline={t({ message: "Admin", context: "tab" })}
      title={t`Academy settings`}
      form={form}
      submitLabel={t`Save settings`}
    >
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t`Academy name`}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("phone_number")}
        />
        <PhoneField
          control={form.control}
          name="phone_number"
          label={t`Phone number`}
          hint={t`Optional. Parents can call it from the app.`}
        />
        <ChoiceField
          control={form.control}
          name="language"
          label={t`Academy’s language`}
          hint={t`For invitations and kiosks. Everyone chooses their own language for the app.`}
          options={LANGUAGE_OPTIONS}
        />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="late_grace_min"
          label={t`Grace period in minutes`}
          hint={t`A student who arrives more than this long after the start is marked late.`}
          icon="timer-outline"
          inputMode="numeric"
        />
        <TimezoneField
          control={form.control}
          name="timezone"
          label={t`Time zone`}
          hint={t`If you change it, upcoming lessons keep their clock times.`}
        />
      </Card>
      <Card>
        <TimeRangeFields
          control={form.control}
          start={{ name: "message_hours_start", label: t`Messages from` }}
          end={{ name: "message_hours_end", label: t`Messages until` }}
        />
        <Text variant="caption" color="textSecondary">
          {t`Parents can write at any time. Staff are notified only during these hours, and once for all that arrived outside them. For all day, choose the same time twice.`}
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
    language: academy.language,
    late_grace_min: String(academy.late_grace_min),
    timezone: academy.timezone,
    message_hours_start: academy.message_hours_start,
    message_hours_end: academy.message_hours_end,
  };
}
