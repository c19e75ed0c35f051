import { ListSkeleton, CardSkeleton } from "@/components/states/Skeleton";

export function AttendanceSkeleton({ rateCardHeight }: { rateCardHeight: number }) {
  return (
    <>
      <CardSkeleton height={rateCardHeight} />
      <ListSkeleton />
    </>
  );
}
