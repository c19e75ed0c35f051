import { View } from "react-native";

import { SkeletonBlock } from "@/components/states/Skeleton";

import { StepLayout } from "./StepLayout";
import { StepMarker } from "./StepMarker";

const STEP_COUNT = 6;

export function StepsSkeleton() {
  return (
    <>
      <SkeletonBlock height={75} />
      <View>
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <StepLayout
            key={index}
            index={index}
            lineAbove={index > 0 ? "dotted" : undefined}
            lineBelow="dotted"
          >
            <StepMarker state="pending" symbol="circle-medium" />
            <SkeletonBlock height={16} width="45%" />
          </StepLayout>
        ))}
      </View>
    </>
  );
}
