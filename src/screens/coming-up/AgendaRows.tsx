import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { BOOKING_LABELS } from "@/components/bookings/bookingRequests";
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
  closed: <Pill label="Closed" tone="error" />,
  excused: <Pill label="Excused" tone="info" />,
  absence_reported: <Pill label="Absence reported" tone="warning" />,
};

const KIND_PILLS = {
  regular: null,
  makeup: <Pill label="Make-up" tone="info" />,
  special: <Pill label="Special class" tone="info" />,
};

export function NoticeRow({ notice }: { notice: AgendaNotice }) {
  const navigation = useNavigation();
  const { label, icon, tone } = NOTICE_CATEGORIES[notice.type];
  const lastDay = notice.end_date && `until ${formatDay(notice.end_date)}`;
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
  const bookingPill = lesson.booking_kind && (
    <Pill label={BOOKING_LABELS[lesson.booking_kind]} tone="info" />
  );
  return (
    <ListRow
      title={lesson.class_name}
      titleColor={lesson.status === "closed" ? "textSecondary" : "text"}
      description={formatChildAndTimes(lesson)}
      leading={<Avatar name={lesson.student_name} size={40} />}
      badge={STATUS_PILLS[lesson.status] ?? bookingPill ?? KIND_PILLS[lesson.kind]}
    />
  );
}

export function MeetingRow({ meeting }: { meeting: AgendaMeeting }) {
  const navigation = useNavigation();

  function openMessages() {
    selectChild(meeting.student_id);
    navigation.navigate("Tabs", { screen: "Messages" }, { pop: true });
  }

  return (
    <ListRow
      title={`Meeting with ${meeting.teacher_name}`}
      description={formatChildAndTimes(meeting)}
      leading={<IconTile icon="calendar-account-outline" />}
      badge={
        meeting.status === "confirmed" ? (
          <Pill label="Confirmed" tone="success" />
        ) : (
          <Pill label="Requested" tone="warning" />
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
