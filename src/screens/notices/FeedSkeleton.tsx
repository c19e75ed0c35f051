import { CardSkeleton } from "@/components/states/Skeleton";

export function FeedSkeleton() {
  return (
    <>
      <CardSkeleton height={140} />
      <CardSkeleton height={124} />
      <CardSkeleton height={92} />
      <CardSkeleton height={124} />
    </>
  );
}
