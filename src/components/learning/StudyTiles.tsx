import { plural, t } from "@lingui/core/macro";

import { HeroStatTiles } from "@/components/dashboard/StatTiles";
import { Text } from "@/components/ui/Text";
import type { StudySummary } from "@/services/generated/api.schemas";
import { formatDuration } from "@/utils/durations";
import { formatNumber } from "@/utils/text";

import { WeekStreak } from "./WeekStreak";

/** Study time, XP and streaks on a hero. While `study` is undefined, the tiles keep their space. */
export function StudyTiles({ study }: { study: StudySummary | undefined }) {
  return (
    <>
      <HeroStatTiles
        stats={[
          {
            icon: "clock-outline",
            label: t`Study time`,
            value: study ? formatDuration(study.minutes) : "—",
          },
          {
            icon: "lightning-bolt",
            label: t`XP earned`,
            value: study ? formatNumber(study.xp) : "—",
          },
          {
            icon: "fire",
            label: t`Study streak`,
            value: study
              ? plural({ dayCount: study.streak }, { one: "# day", other: "# days" })
              : "—",
          },
        ]}
      />
      {study && study.week_streak > 0 && <WeekStreak weekCount={study.week_streak} />}
      {study?.session_count === 0 && (
        <Text variant="caption" color="onHeroSecondary" isCentered>
          {t`No sessions yet`}
        </Text>
      )}
    </>
  );
}
