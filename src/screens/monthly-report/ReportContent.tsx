import { FeedbackCard } from "@/components/learning/FeedbackCard";
import { ScoreBar } from "@/components/learning/ScoreBar";
import { EmptyState } from "@/components/states/EmptyState";
import { ListCard } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { MonthlyReport } from "@/services/generated/api.schemas";
import { formatUnitLabel } from "@/utils/units";

import { MonthComparison } from "./MonthComparison";
import { ReportHero } from "./ReportHero";

export function ReportContent({
  report,
  isOngoing,
}: {
  report: MonthlyReport;
  isOngoing: boolean;
}) {
  if (!hasRecords(report)) {
    return (
      <EmptyState
        icon="file-chart-outline"
        title="Nothing recorded this month"
        message="A report fills in with each class. Choose another month above."
      />
    );
  }
  return (
    <>
      <ReportHero report={report} isOngoing={isOngoing} />
      <MonthComparison current={report.current} previous={report.previous} />
      {report.unit_scores.length > 0 && (
        <>
          <SectionHeading title="Scores" />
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
      {report.highlights.length > 0 && <SectionHeading title="Teacher’s highlights" />}
      {report.highlights.map((feedback) => (
        <FeedbackCard key={feedback.id} feedback={feedback} />
      ))}
    </>
  );
}

function hasRecords({ current, highlights, unit_scores: unitScores }: MonthlyReport): boolean {
  const counts = [
    current.completed_unit_count,
    current.minutes,
    current.xp,
    current.attendance.expected_count,
    unitScores.length,
    highlights.length,
  ];
  return counts.some((count) => count > 0) || current.accuracy !== null;
}
