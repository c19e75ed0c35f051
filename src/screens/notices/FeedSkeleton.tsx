import { SkeletonBlock } from "@/components/states/Skeleton";

export function FeedSkeleton() {
  return (
    <>
      <SkeletonBlock height={140} />
      <SkeletonBlock height={124} />
      <SkeletonBlock height={92} />
      <SkeletonBlock height={124} />
    </>
  );
}
