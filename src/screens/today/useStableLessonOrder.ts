import { useEffect, useState } from "react";

import type { TodayLesson } from "@/services/generated/api.schemas";
import { sortByIds } from "@/utils/arrays";

const FREEZE_DURATION_MS = 10_000;

/**
 * The server reorders the lessons when one starts or ends. `freezeOrder` delays that change, so
 * that no row moves between two taps.
 */
export function useStableLessonOrder(lessons: TodayLesson[]) {
  const [frozenIds, setFrozenIds] = useState<string[] | null>(null);
  useEffect(() => {
    if (frozenIds !== null) {
      const timeoutId = setTimeout(() => setFrozenIds(null), FREEZE_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [frozenIds]);

  const orderedLessons = frozenIds === null ? lessons : sortByIds(lessons, frozenIds);
  return { orderedLessons, freezeOrder: () => setFrozenIds(orderedLessons.map(({ id }) => id)) };
}
