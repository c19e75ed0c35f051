import { useEffect } from "react";
import { useWatch } from "react-hook-form";

import { SelectField } from "@/components/forms/SelectField";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Banner } from "@/components/ui/Banner";
import { useAccount, useIsAdmin } from "@/hooks/account";
import type { ScreenQuery } from "@/hooks/screenQuery";
import type { CourseClass } from "@/services/generated/api.schemas";
import { formatSchedule } from "@/utils/schedules";

import { ALL_PARENTS_LABEL } from "../noticeText";
import type { NoticeForm } from "./noticeSchema";

const ALL_PARENTS_OPTION = { value: null, label: ALL_PARENTS_LABEL, description: "Every class" };

interface RecipientsFieldProps {
  form: NoticeForm;
  classesQuery: ScreenQuery<CourseClass[]>;
}

/** An admin chooses all parents or any class, and a teacher one of their own classes. */
export function RecipientsField({ form, classesQuery }: RecipientsFieldProps) {
  const { control, setValue } = form;
  const userId = useAccount().id;
  const isAdmin = useIsAdmin();
  const selectedClassId = useWatch({ control, name: "class_id" });
  const classOptions = (classesQuery.data ?? [])
    .filter((courseClass) => isAdmin || courseClass.teacher?.id === userId)
    .filter((courseClass) => !courseClass.archived || courseClass.id === selectedClassId)
    .map((courseClass) => ({
      value: courseClass.id,
      label: courseClass.name,
      description: formatSchedule(courseClass),
    }));
  const options = isAdmin ? [ALL_PARENTS_OPTION, ...classOptions] : classOptions;
  const onlyClassId = options.length === 1 ? options[0]?.value : null;

  useEffect(() => {
    if (onlyClassId) {
      setValue("class_id", onlyClassId);
    }
  }, [onlyClassId, setValue]);

  return (
    <>
      <SelectField control={control} name="class_id" label="Send to" options={options} />
      {classesQuery.data === undefined && classesQuery.error !== null && (
        <ErrorBanner message="We couldn’t load the classes." onRetry={classesQuery.refreshQuery} />
      )}
      {classesQuery.data !== undefined && options.length === 0 && (
        <Banner
          tone="info"
          icon="information-outline"
          message="You can post once an admin gives you a class."
        />
      )}
    </>
  );
}
