import { t } from "@lingui/core/macro";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { getBookingLabel } from "@/components/bookings/bookingRequests";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { type CheckInAction, useCheckIn } from "@/queries/checkIns";
import type { TodayStudent } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";

import { CareNoteExcerpt } from "./CareNoteExcerpt";
import { CheckInButtons } from "./CheckInButtons";
import { ExcuseButton, MissingAlertButton } from "./FollowUpButtons";
import type { CardPosition } from "./listItems";
import type { OpenSheet } from "./sheetState";
import { StudentRowLayout } from "./StudentRowLayout";
import { describeStudentStatus, hasOpenAbsenceReport } from "./studentStatusText";

interface StudentRowProps extends CardPosition {
  lessonId: string;
  requiresLessonChoice: boolean;
  student: TodayStudent;
  onOpenSheet: OpenSheet;
}

// A refetch keeps the identity of each unchanged student, so only changed rows render again.
export const StudentRow = memo(function StudentRow({
  lessonId,
  requiresLessonChoice,
  student,
  isFirst,
  isLast,
  onOpenSheet,
}: StudentRowProps) {
  const { recordCheckIn, isArriving, isLeaving } = useCheckIn(lessonId, student);
  const { text, tone } = describeStudentStatus(student);
  const isPending = isArriving || isLeaving;
  const statusTone = isPending ? undefined : tone;

  function handlePress(action: CheckInAction) {
    if (action === "arrival" && requiresLessonChoice && student.is_recording_allowed) {
      onOpenSheet({ kind: "lessonChoice", lessonId, student });
    } else {
      recordCheckIn(action);
    }
  }

  return (
    <StudentRowLayout
      isFirst={isFirst}
      isLast={isLast}
      leading={isArriving ? <Avatar name={student.name} /> : renderLeading(lessonId, student)}
      name={student.name}
      buttons={
        <CheckInButtons
          studentName={student.name}
          hasArrived={isArriving || student.arrived_at !== null}
          isLate={student.status === "late" || student.is_missing}
          hasLeft={student.left_at !== null || (isLeaving && student.arrived_at !== null)}
          onPress={handlePress}
        />
      }
      footer={student.care_note !== "" && <CareNoteExcerpt text={student.care_note} />}
      onPressName={() => onOpenSheet({ kind: "student", lessonId, studentId: student.id })}
    >
      <Row wraps style={styles.status}>
        <Text
          variant={statusTone ? "captionBold" : "caption"}
          color={statusTone ?? "textSecondary"}
        >
          {isPending ? t`Saving…` : text}
        </Text>
        {!isPending && Boolean(student.contacts?.length) && <CallHint />}
      </Row>
      <StudentRemarks student={student} />
    </StudentRowLayout>
  );
});

function renderLeading(lessonId: string, student: TodayStudent) {
  // The key discards a button's pending state when the list recycles the row.
  if (student.can_send_missing_alert || student.is_missing_alert_sent) {
    return <MissingAlertButton key={student.id} lessonId={lessonId} student={student} />;
  }
  if (hasOpenAbsenceReport(student)) {
    return <ExcuseButton key={student.id} lessonId={lessonId} student={student} />;
  }
  return <Avatar name={student.name} />;
}

/** Shows that the sheet which the name opens has numbers to call. */
function CallHint() {
  return (
    <Row style={styles.callHint}>
      <Icon name="phone" size={13} color="accent" />
      <Text variant="captionBold" color="accent">
        {t`Call`}
      </Text>
    </Row>
  );
}

function StudentRemarks({ student }: { student: TodayStudent }) {
  return (
    <>
      {(student.is_makeup || student.booking !== null) && (
        <Text variant="captionBold" color="accent">
          {getBookingLabel(student.booking?.kind ?? "makeup")}
        </Text>
      )}
      {student.is_consent_missing && student.is_recording_allowed && (
        <Text variant="captionBold" color="error">
          {t`Consent missing`}
        </Text>
      )}
      {student.reported_reason !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          “{student.reported_reason}”
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { columnGap: spacing.xs, rowGap: 0 },
  callHint: { gap: 1 },
});
