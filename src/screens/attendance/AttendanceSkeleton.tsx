import { ListSkeleton, SkeletonBlock } from "@/components/states/Skeleton";

export function AttendanceSkeleton({ rateCardHeight }: { rateCardHeight: number }) {
  return (
    <>
      <SkeletonBlock height={rateCardHeight} />
      <ListSkeleton />
    </>
  );
}
