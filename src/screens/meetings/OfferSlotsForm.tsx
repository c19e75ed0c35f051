import { plural, t } from "@lingui/core/macro";
import { z } from "zod";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { SelectField } from "@/components/forms/SelectField";
import { TimeRangeFields } from "@/components/forms/TimeRangeFields";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Card } from "@/components/ui/Card";
import type { Option } from "@/components/ui/Chip";
import { useIsAdmin } from "@/hooks/account";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import { offerMeetingSlots } from "@/queries/meetings";
import { showSnackbar } from "@/state/snackbarStore";
import { joinDetails } from "@/utils/text";

const DURATIONS_MIN = [10, 15, 20, 30, 45, 60];

const offerSchema = z.object({
  teacher_id: z.string().min(1, { error: () => t`Choose a teacher.` }),
  date: z.string().min(1, { error: () => t`Choose a date.` }),
  start_time: z.string().min(1, { error: () => t`Choose a start time.` }),
  end_time: z.string().min(1, { error: () => t`Choose an end time.` }),
  duration_min: z.number(),
});

export function OfferSlotsForm({ teacherOptions }: { teacherOptions: Option<string>[] }) {
  const { popToScreen } = useScreenExit();
  const isAdmin = useIsAdmin();
  const form = useApiForm({
    schema: offerSchema,
    defaultValues: {
      teacher_id: teacherOptions.length === 1 ? teacherOptions[0]?.value : "",
      date: "",
      start_time: "",
      end_time: "",
      duration_min: 20,
    },
    async onSubmit(offer) {
      const { slots, booked_count: bookedCount } = await offerMeetingSlots(offer);
      showSnackbar(
        joinDetails(
          plural({ slotCount: slots.length }, { one: "# slot offered", other: "# slots offered" }),
          bookedCount > 0 && t`${bookedCount} already booked`,
        ),
      );
      popToScreen("Meetings", { filter: "open" });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      overline={t`Meetings`}
      title={t`Offer times`}
      form={form}
      submitLabel={t`Offer slots`}
    >
      <Card>
        {isAdmin && (
          <SelectField
            control={control}
            name="teacher_id"
            label={t`Teacher`}
            options={teacherOptions}
          />
        )}
        <DateTimeField control={control} name="date" label={t`Date`} mode="date" />
        <TimeRangeFields
          control={control}
          start={{
            name: "start_time",
            label: t({ message: "From", context: "a time of day" }),
            initialPickerValue: "18:00",
          }}
          end={{
            name: "end_time",
            label: t({ message: "Until", context: "a time of day" }),
            initialPickerValue: "19:00",
          }}
        />
        <ChoiceField
          control={control}
          name="duration_min"
          label={t`Length of each meeting`}
          hint={t`The time is divided into slots of this length. Each can be booked by one parent.`}
          options={DURATIONS_MIN.map((minutes) => ({ value: minutes, label: t`${minutes} min` }))}
        />
      </Card>
      <TimezoneNote />
    </FormScreen>
  );
}
