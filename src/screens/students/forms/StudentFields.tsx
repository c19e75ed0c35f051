import { useFormContext } from "react-hook-form";
import type { z } from "zod";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { TextField } from "@/components/forms/TextField";
import { useToday } from "@/hooks/academyTime";
import { parseAcademyTime } from "@/utils/dates";
import { SCHOOL_LEVEL_LABELS } from "@/utils/schoolLevels";

import type { studentSchema } from "./schemas";

const TYPICAL_STUDENT_AGE = 10;

/** The fields of `studentSchema`, for the enclosing `FormProvider`. */
export function StudentFields() {
  const { control } = useFormContext<z.input<typeof studentSchema>>();
  const typicalBirthYear = parseAcademyTime(useToday()).year() - TYPICAL_STUDENT_AGE;
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateTimeField
        control={control}
        name="birth_date"
        label="Date of birth"
        mode="date"
        initialPickerValue={`${typicalBirthYear}-01-01`}
      />
      <ChoiceField
        control={control}
        name="school_level"
        label="School level"
        options={Object.entries(SCHOOL_LEVEL_LABELS).map(([value, label]) => ({ value, label }))}
      />
    </>
  );
}
