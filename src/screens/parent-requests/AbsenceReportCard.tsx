import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { describeReportAnswer } from "@/components/attendance/reportStates";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { ReportedLesson } from "@/services/generated/api.schemas";
import { formatDayAndTime } from "@/utils/dates";

import { ReportButtons, type ReportProps } from "./ReportButtons";

export function AbsenceReportCard({ report, onMove }: ReportProps) {
  const parentName = report.parent_name;
  return (
    <Card>
      <Row style={styles.header}>
        <Avatar name={report.student_name} />
        <View style={styles.details}>
          <Row isSpread wraps>
            <Text variant="bodyBold">{report.student_name}</Text>
            {report.is_waiting ? (
              <Pill label={t`Absence`} tone="info" />
            ) : (
              <Pill label={t`Answered`} tone="neutral" />
            )}
          </Row>
          {report.lessons.map((lesson) => (
            <LessonLines key={lesson.day.lesson_id} lesson={lesson} />
          ))}
        </View>
      </Row>
      <View>
        <Text>“{report.reason}”</Text>
        <Text variant="caption" color="textSecondary">
          {parentName ? t`From ${parentName}` : t`From a parent`}
        </Text>
      </View>
      <ReportButtons report={report} onMove={onMove} />
    </Card>
  );
}

function LessonLines({ lesson }: { lesson: ReportedLesson }) {
  const answer = describeReportAnswer(lesson);
  const start = formatDayAndTime(lesson.day.starts_at);
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {lesson.day.status === "absent" ? t`Missed ${start}` : t`Away ${start}`}
      </Text>
      {answer !== null && (
        <Text variant="captionBold" color="info">
          {answer}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-start" },
  details: { flex: 1 },
});
