import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { CourseProgress, UnitLabel } from "@/services/generated/api.schemas";
import { formatCount } from "@/utils/text";
import { formatUnitLabel, summarizeUnits } from "@/utils/units";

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
          label={`Completed · ${formatCount(completedUnits.length, "unit")}`}
          title={summarizeUnits(completedUnits)}
          onPress={onPressCompleted}
        />
      ) : (
        <TimelineStep marker="completed" label="Completed" title="None yet" />
      )}

      {firstStartedUnit ? (
        <TimelineStep marker="inProgress" label="In progress" {...getUnitProps(firstStartedUnit)} />
      ) : (
        <TimelineStep marker="inProgress" label="In progress" title="None right now" />
      )}
      {otherStartedUnits.map((unit) => (
        <TimelineStep key={unit.id} {...getUnitProps(unit)} />
      ))}

      {nextUnit ? (
        <TimelineStep marker="next" label="Next" {...getUnitProps(nextUnit)} />
      ) : (
        <TimelineStep marker="next" label="Next" title="The certificate" />
      )}
    </View>
  );
}
