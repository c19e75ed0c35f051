import { t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Touchable } from "@/components/ui/Touchable";
import type { UnitResult } from "@/services/generated/api.schemas";
import { formatPercent } from "@/utils/text";
import { formatScore, formatUnitLabel } from "@/utils/units";

import { ScoreBar } from "./ScoreBar";

export function UnitScores({ studentId, results }: { studentId: string; results: UnitResult[] }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t`Unit scores`} />
      <ListCard>
        {results.map(({ unit, score, accuracy, weak_reason: weakReason }) => (
          <Touchable
            key={unit.id}
            aria-label={t`${{ unitLabel: formatUnitLabel(unit) }}: score ${{ score: formatScore(score) }}, accuracy ${{ accuracy: formatPercent(accuracy) }}`}
            onPress={() => navigation.navigate("UnitDetail", { studentId, unitId: unit.id })}
          >
            <ScoreBar
              title={formatUnitLabel(unit)}
              caption={t`${{ accuracy: formatPercent(accuracy) }} correct`}
              score={score}
              isLow={weakReason !== null}
              trailing={<Icon name="chevron-right" size={22} color="textSecondary" />}
            />
          </Touchable>
        ))}
      </ListCard>
    </>
  );
}
