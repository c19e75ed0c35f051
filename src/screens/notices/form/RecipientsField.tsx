import { t } from "@lingui/core/macro";
import { useEffect } from "react";
import { useWatch } from "react-hook-form";

import { SelectField } from "@/components/forms/SelectField";
import { ErrorBanner } from "@/components/states/ErrorBanner";
import { Banner } from "@/components/ui/Banner";
import { useAccount, useIsAdmin } from "@/hooks/account";
import type { ScreenQuery } from "@/hooks/screenQuery";
import type { CourseClass } from "@/services/generated/api.schemas";
import { buildClassOption } from "@/utils/schedules";

import type { NoticeForm } from "./noticeSchema";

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
    .map(buildClassOption);
  const allParentsOption = { value: null, label: t`All parents`, description: t`Every class` };
  const options = isAdmin ? [allParentsOption, ...classOptions] : classOptions;
  const onlyClassId = options.length === 1 ? options[0]?.value : null;

  useEffect(() => {
    if (onlyClassId) {
      setValue("class_id", onlyClassId);
    }
  }, [onlyClassId, setValue]);

  return (
    <>
      <SelectField control={control} name="class_id" label={t`Send to`} options={options} />
      {classesQuery.data === undefined && classesQuery.error !== null && (
        <ErrorBanner
          message={t`We couldn’t load the classes.`}
          onRetry={classesQuery.refreshQuery}
        />
      )}
      {classesQuery.data !== undefined && options.length === 0 && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t`You can post once an admin gives you a class.`}
        />
      )}
    </>
  );
}
