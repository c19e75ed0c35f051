import { t } from "@lingui/core/macro";

import { ScoreBar } from "@/components/learning/ScoreBar";
import { ListCard } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import type { ScoreRecord } from "@/services/generated/api.schemas";
import { formatDay } from "@/utils/dates";

export function ScoreHistory({ scores }: { scores: ScoreRecord[] }) {
  return (
    <>
      <SectionHeading title={t`Score history`} />
      <ListCard>
        {scores.map((record, index) => (
          <ScoreBar
            key={index}
            title={formatDay(record.date)}
            caption={index === 0 ? t`Latest` : undefined}
            score={record.score}
            isLow={!record.is_passing}
          />
        ))}
      </ListCard>
    </>
  );
}
