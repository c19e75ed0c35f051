import { t } from "@lingui/core/macro";
import { useRef } from "react";
import { View } from "react-native";

import { FeedbackCard } from "@/components/learning/FeedbackCard";
import { ScoreBar } from "@/components/learning/ScoreBar";
import { ShareImageButton } from "@/components/sharing/ShareImageButton";
import { EmptyState } from "@/components/states/EmptyState";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { MonthlyMetrics, MonthlyReport } from "@/services/generated/api.schemas";
import { formatMonth } from "@/utils/months";
import { formatUnitLabel } from "@/utils/units";

import { MetricsTable } from "./MetricsTable";
import { ReportCard } from "./ReportCard";

interface ReportContentProps {
  report: MonthlyReport;
  onChangeMonth: (month: string) => void;
}

export function ReportContent({ report, onChangeMonth }: ReportContentProps) {
  const imageRef = useRef<View>(null);
  if (!hasRecords(report)) {
    return (
      <EmptyState
        icon="file-chart-outline"
        title={t`Nothing recorded this month`}
        message={t`A report fills in with each class. Choose another month above.`}
        action={
          hasMetrics(report.previous) && (
            <Button
              label={t`See ${{ month: formatMonth(report.previous.month) }}`}
              onPress={() => onChangeMonth(report.previous.month)}
            />
          )
        }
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
  const lists = [report.projects, report.unit_scores, report.highlights];
  return hasMetrics(report.current) || lists.some((list) => list.length > 0);
}

function hasMetrics(metrics: MonthlyMetrics): boolean {
  const counts = [
    metrics.completed_unit_count,
    metrics.minutes,
    metrics.xp,
    metrics.attendance.expected_count,
  ];
  return counts.some((count) => count > 0) || metrics.accuracy !== null;
}
