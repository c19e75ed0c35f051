import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import { Fragment, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { OptionRow } from "@/components/ui/OptionRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { selectSheet } from "@/drafts/store";
import { useToday } from "@/hooks/academyTime";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import type { GradingClass } from "@/services/generated/api.schemas";
import { formatDay, formatIsoDate, formatTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

function createSelectionSchema(today: string) {
  return z.object({
    classId: z.string(),
    date: z
      .string()
      .min(1, t`Choose a date.`)
      .refine((date) => date <= today, t`Choose today or an earlier date.`),
  });
}

export function SheetSelectionScreen({ route }: StackScreenProps<"GradingSelection">) {
  const { closeScreen } = useScreenExit();
  const today = useToday();
  const { classes, classId } = route.params;
  const initialClass = classes.find(({ id }) => id === classId) ?? classes[0];
  const [isDatePicked, setIsDatePicked] = useState(false);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createSelectionSchema(today)),
    mode: "onChange",
    defaultValues: { classId: initialClass?.id ?? "", date: getLessonDate(initialClass) },
  });
  const { field: classField } = useController({ control, name: "classId" });
  const openSheet = handleSubmit((sheetKey) => {
    selectSheet(sheetKey);
    closeScreen();
  });
  const sections = [
    { title: t`Today’s lessons`, items: classes.filter((item) => getLessonDate(item) === today) },
    { title: t`No lesson today`, items: classes.filter((item) => getLessonDate(item) !== today) },
  ].filter(({ items }) => items.length > 0);

  function selectClass(courseClass: GradingClass) {
    classField.onChange(courseClass.id);
    if (!isDatePicked) {
      setValue("date", getLessonDate(courseClass), { shouldValidate: true });
    }
  }

  return (
    <Screen
      title={t`Class and date`}
      overline={t`Grading`}
      footer={<Button label={t`Open`} onPress={() => void openSheet()} />}
    >
      <ScrollBody>
        <Card>
          <DateTimeField
            control={control}
            name="date"
            mode="date"
            label={t`Date`}
            hint={t`A day without a lesson works too, for home study or a retest.`}
            onPick={() => setIsDatePicked(true)}
          />
        </Card>
        {sections.map(({ title, items }) => (
          <Fragment key={title}>
            <SectionHeading title={title} />
            <ListCard>
              {items.map((courseClass) => (
                <OptionRow
                  key={courseClass.id}
                  role="radio"
                  label={courseClass.name}
                  description={joinDetails(
                    describeLesson(courseClass, today),
                    courseClass.teacher_name ?? t`No teacher`,
                  )}
                  isSelected={courseClass.id === classField.value}
                  onPress={() => selectClass(courseClass)}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}

function getLessonDate(courseClass: GradingClass | undefined): string {
  return courseClass?.lesson_starts_at ? formatIsoDate(courseClass.lesson_starts_at) : "";
}

function describeLesson({ lesson_starts_at: startsAt }: GradingClass, today: string): string {
  if (startsAt === null) {
    return t`No lesson yet`;
  }
  return formatIsoDate(startsAt) === today
    ? formatTime(startsAt)
    : t`Last on ${{ lessonDay: formatDay(startsAt) }}`;
}
