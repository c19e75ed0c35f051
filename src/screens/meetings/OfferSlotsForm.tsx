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
import { formatCount, joinDetails } from "@/utils/text";

const DURATION_OPTIONS = [10, 15, 20, 30, 45, 60].map((minutes) => ({
  value: minutes,
  label: `${minutes} min`,
}));

const offerSchema = z.object({
  teacher_id: z.string().min(1, "Choose a teacher."),
  date: z.string().min(1, "Choose a date."),
  start_time: z.string().min(1, "Choose a start time."),
  end_time: z.string().min(1, "Choose an end time."),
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
          `${formatCount(slots.length, "slot")} offered`,
          bookedCount > 0 && `${bookedCount} already booked`,
        ),
      );
      popToScreen("Meetings", { filter: "open" });
    },
  });
  const { control } = form;

  return (
    <FormScreen overline="Meetings" title="Offer times" form={form} submitLabel="Offer slots">
      <Card>
        {isAdmin && (
          <SelectField
            control={control}
            name="teacher_id"
            label="Teacher"
            options={teacherOptions}
          />
        )}
        <DateTimeField control={control} name="date" label="Date" mode="date" />
        <TimeRangeFields
          control={control}
          start={{ name: "start_time", label: "From", initialPickerValue: "18:00" }}
          end={{ name: "end_time", label: "Until", initialPickerValue: "19:00" }}
        />
        <ChoiceField
          control={control}
          name="duration_min"
          label="Length of each meeting"
          hint="The time is divided into slots of this length. Each can be booked by one parent."
          options={DURATION_OPTIONS}
        />
      </Card>
      <TimezoneNote />
    </FormScreen>
  );
}
