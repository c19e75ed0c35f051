import { t } from "@lingui/core/macro";
import { useFormContext } from "react-hook-form";

import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { TextField } from "@/components/forms/TextField";
import { useToday } from "@/hooks/academyTime";
import { parseAcademyTime } from "@/utils/dates";
import { listSchoolLevelOptions } from "@/utils/schoolLevels";

import type { StudentValues } from "./schemas";

const TYPICAL_STUDENT_AGE = 10;
const MIDDLE_SCHOOL_AGE = 13;

/** The fields of `StudentValues`, for the enclosing `FormProvider`. */
export function StudentFields() {
  const { control, getValues, setValue } = useFormContext<StudentValues>();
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
        label={t`Full name`}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateTimeField
        control={control}
        name="birth_date"
        label={t`Date of birth`}
        mode="date"
        initialPickerValue={`${typicalBirthYear}-01-01`}
        onPick={suggestSchoolLevel}
      />
      <ChoiceField
        control={control}
        name="school_level"
        label={t`School level`}
        options={listSchoolLevelOptions()}
      />
    </>
  );
}
