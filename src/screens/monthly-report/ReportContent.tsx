import { t } from "@lingui/core/macro";
import { useRef } from "react";
import { View } from "react-native";

import { FeedbackCard } from "@/components/learning/FeedbackCard";
import { ScoreBar } from "@/components/learning/ScoreBar";
import { ShareImageButton } from "@/components/sharing/ShareImageButton";
import { EmptyState } from "@/components/states/EmptyState";
import { ListCard } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { MonthlyReport } from "@/services/generated/api.schemas";
import { formatMonth } from "@/utils/months";
import { formatUnitLabel } from "@/utils/units";

import { MetricsTable } from "./MetricsTable";
import { ReportCard } from "./ReportCard";

export function ReportContent({ report }: { report: MonthlyReport }) {
  const imageRef = useRef<View>(null);
  if (!hasRecords(report)) {
    return (
      <EmptyState
        icon="file-chart-outline"
        title={t`Nothing recorded this month`}
        message={t`A report fills in with each class. Choose another month above.`}
      />
    );
  }
  return (
    <>
      <View ref={imageRef} collapsable={false}>
        <ReportCard report={report} />
      </View>
      <ShareImageButton
        viewRef={imageRef}
        title={`${report.student_name} - ${formatMonth(report.current.month)}`}
      />
      <SectionHeading title={report.is_month_over ? t`The month in figures` : t`Figures so far`} />
      <MetricsTable
        current={report.current}
        previous={report.is_month_over ? report.previous : null}
      />
      {report.unit_scores.length > 0 && (
        <>
          <SectionHeading title={t`Scores`} />
          <ListCard>
            {report.unit_scores.map(({ unit, record }) => (
              <ScoreBar
                key={unit.id}
                title={formatUnitLabel(unit)}
                score={record.score}
                isLow={!record.is_passing}
              />
            ))}
          </ListCard>
        </>
      )}
      {report.highlights.length > 0 && <SectionHeading title={t`Teacher’s highlights`} />}
      {report.highlights.map((feedback) => (
        // Only the Messages tab shows `improvements`.
        <FeedbackCard key={feedback.id} feedback={{ ...feedback, improvements: "" }} />
      ))}
    </>
  );
}

function hasRecords(report: MonthlyReport): boolean {
  const { current } = report;
  const counts = [
    current.completed_unit_count,
    current.minutes,
    current.xp,
    current.attendance.expected_count,
    report.projects.length,
    report.unit_scores.length,
    report.highlights.length,
  ];
  return counts.some((count) => count > 0) || current.accuracy !== null;
}
