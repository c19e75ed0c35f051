import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { ChildNumberRow } from "@/components/attendance/ChildNumberRow";
import { ChildScreen } from "@/components/layout/ChildScreen";
import { QueryBody } from "@/components/layout/QueryBody";
import { ConsentGuard } from "@/components/states/ConsentGuard";
import { EmptyState } from "@/components/states/EmptyState";
import { DetailSkeleton } from "@/components/states/Skeleton";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { MonthPicker } from "@/components/ui/MonthPicker";
import { useToday } from "@/hooks/academyTime";
import type { TabScreenProps } from "@/navigation/types";
import { useAttendanceQuery } from "@/queries/attendance";
import type { AttendanceMonth, Child } from "@/services/generated/api.schemas";
import { getMonth } from "@/utils/months";

import { AttendanceCalendar } from "./AttendanceCalendar";
import { AttendanceDayRow } from "./AttendanceDayRow";
import { RateCard } from "./RateCard";
import { RateChart } from "./RateChart";

export function AttendanceScreen({ navigation, route }: TabScreenProps<"Attendance">) {
  return (
    <ConsentGuard title={t`Attendance`}>
      {(child) => (
        <ChildAttendance
          child={child}
          selectedMonth={route.params?.month}
          onMonthChange={(month) => navigation.setParams({ month })}
        />
      )}
    </ConsentGuard>
  );
}

interface ChildAttendanceProps {
  child: Child;
  selectedMonth: string | undefined;
  onMonthChange: (month: string) => void;
}

function ChildAttendance({ child, selectedMonth, onMonthChange }: ChildAttendanceProps) {
  const currentMonth = getMonth(useToday());
  // The current month is requested without `month`, so that it uses the prefetched query's key.
  const requestedMonth = selectedMonth === currentMonth ? undefined : selectedMonth;
  const query = useAttendanceQuery(child.id, requestedMonth);
  const month = query.data?.month ?? requestedMonth ?? currentMonth;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const calendar = { isOpen: isCalendarOpen, onToggle: () => setIsCalendarOpen(!isCalendarOpen) };
  return (
    <ChildScreen
      title={t`Attendance`}
      toolbar={<MonthPicker month={month} calendar={calendar} onChange={onMonthChange} />}
    >
      <QueryBody
        // A new key scrolls back to the top, where the calendar opens.
        key={String(isCalendarOpen)}
        query={query}
        errorTitle={t`We couldn’t load ${{ name: child.name }}’s attendance`}
        skeleton={<DetailSkeleton summaryHeight={250} />}
      >
        {(attendance) => (
          <>
            {isCalendarOpen && (
              <AttendanceCalendar
                month={month}
                days={attendance.days}
                onMonthChange={onMonthChange}
              />
            )}
            <MonthDetails
              studentId={child.id}
              attendance={attendance}
              updatedAt={query.updatedAt}
            />
          </>
        )}
      </QueryBody>
    </ChildScreen>
  );
}

interface MonthDetailsProps {
  studentId: string;
  attendance: AttendanceMonth;
  updatedAt: number;
}

function MonthDetails({ studentId, attendance, updatedAt }: MonthDetailsProps) {
  const navigation = useNavigation();
  const { summary, trend, days, reported_days: reportedDays } = attendance;

  function openAbsenceReports() {
    navigation.navigate("AbsenceReport", { studentId });
  }

  function getReasonProps(lessonId: string) {
    if (!attendance.unexplained_lesson_ids.includes(lessonId)) {
      return {};
    }
    return {
      hint: t`Tap to give a reason`,
      onPress: () => navigation.navigate("AbsenceReport", { studentId, lessonId }),
    };
  }

  return (
    <>
      {days.length === 0 && reportedDays.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title={t`No attendance recorded this month.`}
          message={t`Arrival and departure times appear here after each class.`}
        />
      )}
      <RateCard summary={summary}>
        {trend.some(({ rate }) => rate !== null) && <RateChart trend={trend} />}
      </RateCard>
      <Button
        label={t`Report an absence`}
        icon="calendar-remove-outline"
        variant="secondary"
        isCompact
        requiresConnection
        onPress={openAbsenceReports}
      />
      {reportedDays.length > 0 && (
        <ListCard>
          {reportedDays.map((day) => (
            <AttendanceDayRow
              key={day.lesson_id}
              day={day}
              updatedAt={updatedAt}
              isReported
              onPress={openAbsenceReports}
            />
          ))}
        </ListCard>
      )}
      {days.length > 0 && (
        <ListCard>
          {days.map((day) => (
            <AttendanceDayRow
              key={day.lesson_id}
              day={day}
              updatedAt={updatedAt}
              {...getReasonProps(day.lesson_id)}
            />
          ))}
        </ListCard>
      )}
      <ListCard>
        <ChildNumberRow studentId={studentId} />
      </ListCard>
      <TimezoneNote />
    </>
  );
}
