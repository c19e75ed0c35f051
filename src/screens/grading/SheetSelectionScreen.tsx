import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import { Fragment, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { OptionRow } from "@/components/ui/OptionRow";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { selectSheet } from "@/drafts/store";
import { useToday } from "@/hooks/academyTime";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { useGradingClassesQuery } from "@/queries/grading";
import type { GradingClass } from "@/services/generated/api.schemas";
import { formatDay, formatIsoDate, formatTime } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

import { NoClassesState } from "./NoClassesState";

function createSelectionSchema(today: string) {
  return z.object({
    date: z
      .string()
      .min(1, t`Choose a date.`)
      .refine((date) => date <= today, t`Choose today or an earlier date.`),
  });
}

export function SheetSelectionScreen({ route }: StackScreenProps<"GradingSelection">) {
  const { closeScreen } = useScreenExit();
  const today = useToday();
  const query = useGradingClassesQuery();
  const [classId, setClassId] = useState(route.params.classId);
  const [isDatePicked, setIsDatePicked] = useState(false);
  const selectedClass = query.data?.find(({ id }) => id === classId);
  const lessonDate = getLessonDate(selectedClass);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createSelectionSchema(today)),
    mode: "onChange",
    defaultValues: { date: lessonDate },
  });

  // The date follows the class's latest lesson, also when a refetch changes that.
  useEffect(() => {
    if (!isDatePicked) {
      setValue("date", lessonDate, { shouldValidate: lessonDate !== "" });
    }
  }, [isDatePicked, lessonDate, setValue]);

  function openSheet(courseClass: GradingClass) {
    return handleSubmit(({ date }) => {
      selectSheet({ classId: courseClass.id, date });
      closeScreen();
    })();
  }

  return (
    <Screen
      title={t`Class and date`}
      overline={t`Grading`}
      footer={
        selectedClass && <Button label={t`Open`} onPress={() => void openSheet(selectedClass)} />
      }
    >
      <QueryBody query={query} errorTitle={t`We couldn’t load the classes`}>
        {(classes) =>
          classes.length > 0 ? (
            <>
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
              <ClassOptions
                classes={classes}
                selectedId={selectedClass?.id}
                onSelect={setClassId}
              />
            </>
          ) : (
            <NoClassesState />
          )
        }
      </QueryBody>
    </Screen>
  );
}

interface ClassOptionsProps {
  classes: GradingClass[];
  selectedId: string | undefined;
  onSelect: (classId: string) => void;
}

function ClassOptions({ classes, selectedId, onSelect }: ClassOptionsProps) {
  const today = useToday();
  const sections = [
    { title: t`Today’s lessons`, items: classes.filter((item) => getLessonDate(item) === today) },
    { title: t`No lesson today`, items: classes.filter((item) => getLessonDate(item) !== today) },
  ].filter(({ items }) => items.length > 0);

  return sections.map(({ title, items }) => (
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
            isSelected={courseClass.id === selectedId}
            onPress={() => onSelect(courseClass.id)}
          />
        ))}
      </ListCard>
    </Fragment>
  ));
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
