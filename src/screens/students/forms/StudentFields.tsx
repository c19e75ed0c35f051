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
const MIDDLE_SCHOOL_AGE = 13;

/** The fields of `studentSchema`, for the enclosing `FormProvider`. */
export function StudentFields() {
  const { control, getValues, setValue } = useFormContext<z.input<typeof studentSchema>>();
  const today = parseAcademyTime(useToday());
  const typicalBirthYear = today.year() - TYPICAL_STUDENT_AGE;

  function suggestSchoolLevel(birthDate: string) {
    if (getValues("school_level") === undefined) {
      const age = today.diff(parseAcademyTime(birthDate), "year");
      const schoolLevel = age < MIDDLE_SCHOOL_AGE ? "elementary" : "middle";
      setValue("school_level", schoolLevel, { shouldValidate: true });
    }
  }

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
        onPick={suggestSchoolLevel}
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
