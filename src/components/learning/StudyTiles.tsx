import { HeroStatTiles } from "@/components/dashboard/StatTiles";
import { Text } from "@/components/ui/Text";
import type { StudySummary } from "@/services/generated/api.schemas";
import { formatDuration } from "@/utils/durations";
import { formatCount, formatNumber } from "@/utils/text";

import { WeekStreak } from "./WeekStreak";

/** Study time, XP and streaks on a hero. While `study` is undefined, the tiles keep their space. */
export function StudyTiles({ study }: { study: StudySummary | undefined }) {
  return (
    <>
      <HeroStatTiles
        stats={[
          {
            icon: "clock-outline",
            label: "Study time",
            value: study ? formatDuration(study.minutes) : "—",
          },
          {
            icon: "lightning-bolt",
            label: "XP earned",
            value: study ? formatNumber(study.xp) : "—",
          },
          {
            icon: "fire",
            label: "Study streak",
            value: study ? formatCount(study.streak, "day") : "—",
          },
        ]}
      />
      {study && study.week_streak > 0 && <WeekStreak weekCount={study.week_streak} />}
      {study?.session_count === 0 && (
        <Text variant="caption" color="onHeroSecondary" isCentered>
          No sessions yet
        </Text>
      )}
    </>
  );
}
