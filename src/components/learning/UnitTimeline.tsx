import { plural, t } from "@lingui/core/macro";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { CourseProgress, UnitLabel } from "@/services/generated/api.schemas";
import { formatUnitLabel, getUnitStatusLabel, summarizeUnits } from "@/utils/units";

import { TimelineStep } from "./TimelineStep";

interface UnitTimelineProps {
  studentId: string;
  progress: CourseProgress;
  onPressCompleted: () => void;
}

/** A course's units, grouped as Completed, In progress and Next. */
export function UnitTimeline({ studentId, progress, onPressCompleted }: UnitTimelineProps) {
  const navigation = useNavigation();
  const { completed_units: completedUnits, next_unit: nextUnit } = progress;
  const [firstStartedUnit, ...otherStartedUnits] = progress.in_progress_units;
  const inProgressLabel = getUnitStatusLabel("in_progress");
  const nextLabel = t({ message: "Next", context: "the next unit" });

  function getUnitProps(unit: UnitLabel) {
    return {
      title: formatUnitLabel(unit),
      onPress: () => navigation.navigate("UnitDetail", { studentId, unitId: unit.id }),
    };
  }

  return (
    <View>
      {completedUnits.length > 0 ? (
        <TimelineStep
          marker="completed"
          label={plural(
            { unitCount: completedUnits.length },
            { one: "Completed · # unit", other: "Completed · # units" },
          )}
          title={summarizeUnits(completedUnits)}
          onPress={onPressCompleted}
        />
      ) : (
        <TimelineStep
          marker="completed"
          label={getUnitStatusLabel("completed")}
          title={t`None yet`}
        />
      )}

      {firstStartedUnit ? (
        <TimelineStep
          marker="inProgress"
          label={inProgressLabel}
          {...getUnitProps(firstStartedUnit)}
        />
      ) : (
        <TimelineStep marker="inProgress" label={inProgressLabel} title={t`None right now`} />
      )}
      {otherStartedUnits.map((unit) => (
        <TimelineStep key={unit.id} {...getUnitProps(unit)} />
      ))}

      {nextUnit ? (
        <TimelineStep marker="next" label={nextLabel} {...getUnitProps(nextUnit)} />
      ) : (
        <TimelineStep marker="next" label={nextLabel} title={t`The certificate`} />
      )}
    </View>
  );
}
