import { t } from "@lingui/core/macro";
import { useState } from "react";

import { getDayStyle } from "@/components/attendance/statusStyles";
import { type BookingRequest, getBookingLabel } from "@/components/bookings/bookingRequests";
import { CancelBookingRow, MoveLessonRow } from "@/components/bookings/BookingRows";
import { BookingSheet } from "@/components/bookings/BookingSheet";
import { QueryList } from "@/components/layout/QueryList";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { DateBadge } from "@/components/ui/DateBadge";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { StackScreenProps } from "@/navigation/types";
import { useUpcomingLessonsQuery } from "@/queries/bookings";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import { formatDayAndTime, formatTimeRange, formatWeekday } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

export function StudentLessonsScreen({ route }: StackScreenProps<"StudentLessons">) {
  const student = { id: route.params.studentId, name: route.params.studentName };
  const query = useUpcomingLessonsQuery(student.id);
  const [request, setRequest] = useState<BookingRequest | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedDay = query.data?.find((day) => day.lesson_id === selectedId);

  function startMove(day: AttendanceDay) {
    setSelectedId(null);
    setRequest({ kind: "moved", student, originals: [day] });
  }

  function getPressHandler(day: AttendanceDay) {
    if (day.move || (day.booking && day.is_movable)) {
      return () => setSelectedId(day.lesson_id);
    }
    return day.is_movable ? () => startMove(day) : undefined;
  }

  return (
    <Screen
      overline={student.name}
      title={t`Upcoming lessons`}
      footer={
        <Button
          label={t`Book an extra lesson`}
          icon="calendar-plus"
          requiresConnection
          onPress={() => setRequest({ kind: "extra", student, originals: [] })}
        />
      }
    >
      <QueryList
        query={query}
        errorTitle={t`We couldn’t load the lessons`}
        items={query.data?.map((day) => ({ ...day, id: day.lesson_id }))}
        layout="rows"
        header={
          Boolean(query.data?.length) && (
            <Text
              variant="caption"
              color="textSecondary"
              isCentered
            >{t`Tap a lesson to move it.`}</Text>
          )
        }
        footer={<TimezoneNote />}
        renderItem={(day) => <UpcomingLessonRow day={day} onPress={getPressHandler(day)} />}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={t`No upcoming lessons`}
            message={t`Enrol the student in a class, or book a single lesson.`}
          />
        }
      />
      {selectedDay && (
        <LessonActionSheet
          day={selectedDay}
          onMove={() => startMove(selectedDay)}
          onClose={() => setSelectedId(null)}
        />
      )}
      {request && <BookingSheet request={request} onClose={() => setRequest(null)} />}
    </Screen>
  );
}

function UpcomingLessonRow({ day, onPress }: { day: AttendanceDay; onPress?: () => void }) {
  const style = getDayStyle(day);
  const bookingPill = day.booking && <Pill label={getBookingLabel(day.booking.kind)} tone="info" />;
  const times = joinDetails(formatWeekday(day.date), formatTimeRange(day.starts_at, day.ends_at));
  return (
    <ListRow
      leading={<DateBadge date={day.date} overline="month" />}
      title={day.class_name}
      titleColor={day.move || day.is_cancelled ? "textSecondary" : "text"}
      description={day.move ? t`To ${{ dayAndTime: formatDayAndTime(day.move.starts_at) }}` : times}
      badge={style ? <Pill {...style} /> : bookingPill}
      onPress={onPress}
    />
  );
}

interface LessonActionSheetProps {
  day: AttendanceDay;
  onMove: () => void;
  onClose: () => void;
}

function LessonActionSheet({ day, onMove, onClose }: LessonActionSheetProps) {
  const booking = day.move ?? day.booking;
  return (
    <Sheet overline={formatDayAndTime(day.starts_at)} title={day.class_name} onClose={onClose}>
      <ListCard>
        {day.is_movable && <MoveLessonRow onPress={onMove} />}
        {booking && <CancelBookingRow booking={booking} onPress={onClose} />}
      </ListCard>
    </Sheet>
  );
}
