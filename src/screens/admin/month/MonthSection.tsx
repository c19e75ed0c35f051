import { t } from "@lingui/core/macro";

import { QueryPlaceholder } from "@/components/states/QueryPlaceholder";
import { CardSkeleton } from "@/components/states/Skeleton";
import { MonthPicker } from "@/components/ui/MonthPicker";
import { useToday } from "@/hooks/academyTime";
import type { ScreenQuery } from "@/hooks/screenQuery";
import type { AcademyMonth } from "@/services/generated/api.schemas";
import { getMonth } from "@/utils/months";

import { MonthTiles } from "./MonthTiles";
import { TeacherBacklogCard } from "./TeacherBacklogCard";

interface MonthSectionProps {
  month: string;
  query: ScreenQuery<AcademyMonth>;
  onChangeMonth: (month: string) => void;
}

export function MonthSection({ month, query, onChangeMonth }: MonthSectionProps) {
  return (
    <>
      <MonthPicker month={month} maxMonth={getMonth(useToday())} onChange={onChangeMonth} />
      {query.data ? (
        <>
          <MonthTiles academyMonth={query.data} />
          <TeacherBacklogCard month={month} teachers={query.data.backlog.teachers} />
        </>
      ) : (
        <QueryPlaceholder
          query={query}
          errorTitle={t`We couldn’t load this month`}
          skeleton={<CardSkeleton height={186} />}
        />
      )}
    </>
  );
}
