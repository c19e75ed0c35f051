import { t } from "@lingui/core/macro";
import { useState } from "react";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { DetailSkeleton } from "@/components/states/Skeleton";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { MonthPicker } from "@/components/ui/MonthPicker";
import { Text } from "@/components/ui/Text";
import { useToday } from "@/hooks/academyTime";
import type { StackScreenProps } from "@/navigation/types";
import { useAttendanceHistoryQuery } from "@/queries/attendance";
import type { AttendanceHistoryEntry } from "@/services/generated/api.schemas";
import { getMonth } from "@/utils/months";

import { AttendanceDayRow } from "../AttendanceDayRow";
import { RateCard } from "../RateCard";

export function StudentAttendanceScreen({
  navigation,
  route,
}: StackScreenProps<"StudentAttendance">) {
  const { studentId } = route.params;
  const today = useToday();
  const [month, setMonth] = useState(route.params.month ?? getMonth(today));
  const query = useAttendanceHistoryQuery(studentId, month);
  const studentName = query.data?.student_name ?? t`Student`;
  const classes = query.data?.classes ?? [];

  function openForm(entry?: AttendanceHistoryEntry) {
    navigation.navigate("AttendanceForm", { studentId, studentName, classes, entry });
  }

  return (
    <Screen
      overline={studentName}
      title={t`Attendance`}
      toolbar={<MonthPicker month={month} onChange={setMonth} />}
      footer={
        classes.length > 0 && (
          <Button label={t`Add a day`} icon="plus" requiresConnection onPress={() => openForm()} />
        )
      }
    >
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load this student’s attendance`}
        skeleton={<DetailSkeleton summaryHeight={120} />}
      >
        {({ summary, entries }) =>
          entries.length === 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              title={t`No classes this month`}
              message={t`Each day of the student’s classes appears here while they are enrolled.`}
            />
          ) : (
            <>
              <RateCard summary={summary} />
              <Text
                variant="caption"
                color="textSecondary"
                isCentered
              >{t`Tap a day to correct or excuse it.`}</Text>
              <ListCard>
                {entries.map((entry) => (
                  <AttendanceDayRow
                    key={entry.day.lesson_id}
                    day={entry.day}
                    updatedAt={query.updatedAt}
                    isReported={entry.reported_reason !== null}
                    onPress={() => openForm(entry)}
                  />
                ))}
              </ListCard>
              <TimezoneNote />
            </>
          )
        }
      </QueryBody>
    </Screen>
  );
}
