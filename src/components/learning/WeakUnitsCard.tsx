import { t } from "@lingui/core/macro";
import { StyleSheet, View } from "react-native";

import { HeroSurface } from "@/components/dashboard/HeroSurface";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Pill } from "@/components/ui/Pill";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useOpenLink } from "@/hooks/links";
import type { UnitResult } from "@/services/generated/api.schemas";
import { spacing } from "@/theme";
import { formatPercent } from "@/utils/text";
import { formatScore, formatUnitLabel } from "@/utils/units";

interface WeakUnitsCardProps {
  title: string;
  studentName: string;
  results: UnitResult[];
}

export function WeakUnitsCard({ title, studentName, results }: WeakUnitsCardProps) {
  return (
    <HeroSurface style={styles.card}>
      <Text role="heading" variant="overline" color="onHeroAccent">
        {title}
      </Text>
      <View style={styles.list}>
        {results.map((result) => (
          <Recommendation key={result.unit.id} studentName={studentName} result={result} />
        ))}
      </View>
    </HeroSurface>
  );
}

function Recommendation({ studentName, result }: { studentName: string; result: UnitResult }) {
  const openLink = useOpenLink();
  const practiceUrl = result.practice_url;
  const reason =
    result.weak_reason === "low_score"
      ? t`Score ${{ score: formatScore(result.score) }}`
      : t`${{ accuracy: formatPercent(result.accuracy) }} correct`;
  return (
    <View style={styles.recommendation}>
      <Row wraps isSpread>
        <Text variant="title" color="onHero">
          {formatUnitLabel(result.unit)}
        </Text>
        <Pill label={reason} tone="warning" />
      </Row>
      <Text variant="caption" color="onHeroSecondary">
        {t`A little extra practice will help. This clears when ${studentName} next scores 60 or more.`}
      </Text>
      {practiceUrl === null ? (
        <Row>
          <Icon name="account-question-outline" color="onHeroAccent" />
          <Text variant="captionBold" color="onHeroAccent">
            {t`Ask the teacher for practice material`}
          </Text>
        </Row>
      ) : (
        <Button
          label={getPracticeLabel(result)}
          icon="book-open-variant"
          isCompact
          onPress={() => openLink(practiceUrl)}
        />
      )}
    </View>
  );
}

function getPracticeLabel({ unit, practice_unit: practiceUnit }: UnitResult): string {
  if (practiceUnit === null || practiceUnit.id === unit.id) {
    return t`Open practice material`;
  }
  return t`Open material for ${{ unitLabel: formatUnitLabel(practiceUnit) }}`;
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  list: { gap: spacing.xl },
  recommendation: { gap: spacing.sm },
});
