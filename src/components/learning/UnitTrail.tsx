import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import type { CourseProgress, UnitLabel } from "@/services/generated/api.schemas";
import { formatCount } from "@/utils/text";
import { formatUnitLabel, summarizeUnits } from "@/utils/units";

import { TrailStep } from "./TrailStep";

interface UnitTrailProps {
  studentId: string;
  progress: CourseProgress;
}

/** A course's units, grouped as Completed, In progress and Next. */
export function UnitTrail({ studentId, progress }: UnitTrailProps) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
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
        <TrailStep
          marker="completed"
          label={`Completed · ${formatCount(completedUnits.length, "unit")}`}
          title={summarizeUnits(completedUnits)}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : (
        <TrailStep marker="completed" label="Completed" title="None yet" />
      )}
      {isExpanded &&
        completedUnits.map((unit) => <TrailStep key={unit.id} {...getUnitProps(unit)} />)}

      {firstStartedUnit ? (
        <TrailStep marker="inProgress" label="In progress" {...getUnitProps(firstStartedUnit)} />
      ) : (
        <TrailStep marker="inProgress" label="In progress" title="None right now" />
      )}
      {otherStartedUnits.map((unit) => (
        <TrailStep key={unit.id} {...getUnitProps(unit)} />
      ))}

      {nextUnit ? (
        <TrailStep marker="next" label="Next" {...getUnitProps(nextUnit)} />
      ) : (
        <TrailStep marker="next" label="Next" title="No units left to start" />
      )}
    </View>
  );
}
