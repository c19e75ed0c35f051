import { msg, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { getBookingLabel } from "@/components/bookings/bookingRequests";
import { NOTICE_CATEGORIES } from "@/components/notices/noticeTypes";
import { Avatar } from "@/components/ui/Avatar";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Pill } from "@/components/ui/Pill";
import type { AgendaLesson, AgendaMeeting, AgendaNotice } from "@/services/generated/api.schemas";
import { selectChild } from "@/state/sessionStore";
import { formatDay, formatTimeRange } from "@/utils/dates";
import { joinDetails } from "@/utils/text";

const STATUS_PILLS = {
  scheduled: null,
  closed: { label: msg({ message: "Closed", context: "status of a lesson" }), tone: "error" },
  excused: { label: msg`Excused`, tone: "info" },
  absence_reported: { label: msg`Absence reported`, tone: "warning" },
} as const;

const KIND_LABELS = { makeup: msg`Make-up`, special: msg`Special class` };

export function NoticeRow({ notice }: { notice: AgendaNotice }) {
  const navigation = useNavigation();
  const { label, icon, tone } = NOTICE_CATEGORIES[notice.type];
  const lastDay = notice.end_date && t`until ${{ lastDay: formatDay(notice.end_date) }}`;
  return (
    <ListRow
      title={notice.title}
      description={joinDetails(t(label), notice.class_name, lastDay)}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={() => navigation.navigate("Notice", { noticeId: notice.id })}
    />
  );
}

export function LessonRow({ lesson }: { lesson: AgendaLesson }) {
  const navigation = useNavigation();

  function openReport() {
    navigation.navigate("AbsenceReport", { studentId: lesson.student_id });
  }

  return (
    <ListRow
      title={lesson.class_name}
      titleColor={lesson.status === "closed" ? "textSecondary" : "text"}
      description={formatChildAndTimes(lesson)}
      leading={<Avatar name={lesson.student_name} size={40} />}
      badge={renderLessonPill(lesson)}
      onPress={lesson.status === "absence_reported" ? openReport : undefined}
    />
  );
}

function renderLessonPill({ status, booking_kind: bookingKind, kind }: AgendaLesson) {
  const statusPill = STATUS_PILLS[status];
  if (statusPill) {
    return <Pill label={t(statusPill.label)} tone={statusPill.tone} />;
  }
  if (bookingKind) {
    return <Pill label={getBookingLabel(bookingKind)} tone="info" />;
  }
  return kind !== "regular" && <Pill label={t(KIND_LABELS[kind])} tone="info" />;
}

export function MeetingRow({ meeting }: { meeting: AgendaMeeting }) {
  const navigation = useNavigation();

  function openMessages() {
    selectChild(meeting.student_id);
    navigation.navigate("Tabs", { screen: "Messages" }, { pop: true });
  }

  return (
    <ListRow
      title={t`Meeting with ${{ teacherName: meeting.teacher_name }}`}
      description={formatChildAndTimes(meeting)}
      leading={<IconTile icon="calendar-account-outline" />}
      badge={
        meeting.status === "confirmed" ? (
          <Pill label={t`Confirmed`} tone="success" />
        ) : (
          <Pill label={t`Requested`} tone="warning" />
        )
      }
      onPress={openMessages}
    />
  );
}

function formatChildAndTimes(entry: AgendaLesson | AgendaMeeting): string {
  const times = formatTimeRange(entry.starts_at, entry.ends_at);
  return joinDetails(entry.student_name, times);
}
