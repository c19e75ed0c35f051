import { plural, t } from "@lingui/core/macro";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { ProgressBar } from "@/components/dashboard/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { CourseProgressDetail } from "@/services/generated/api.schemas";
import { formatUnitProgress } from "@/utils/units";

export function ProgressSummary({ detail }: { detail: CourseProgressDetail }) {
  const { progress, projects } = detail;
  return (
    <HeroSurface>
      <Row isSpread wraps>
        <Text variant="heading" color="onHero" maxFontSizeMultiplier={1.4}>
          {formatUnitProgress(progress)}
        </Text>
        {projects.length > 0 && (
          <Text variant="caption" color="onHeroSecondary" maxFontSizeMultiplier={1.4}>
            {plural({ projectCount: projects.length }, { one: "# project", other: "# projects" })}
          </Text>
        )}
      </Row>
      <ProgressBar
        aria-label={t`Course progress`}
        percent={progress.percent ?? 0}
        color="action"
        trackColor="heroBorder"
      />
    </HeroSurface>
  );
}
