import { t } from "@lingui/core/macro";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { SectionsSkeleton } from "@/components/states/Skeleton";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { useComingUpQuery } from "@/queries/home";

import { AgendaDaySection } from "./AgendaDaySection";
import { ReportAbsenceButton } from "./ReportAbsenceButton";

export function ComingUpScreen() {
  const query = useComingUpQuery();
  return (
    <Screen
      overline={t`Next 14 days`}
      title={t`Coming up`}
      footer={Boolean(query.data?.length) && <ReportAbsenceButton />}
    >
      <QueryBody
        query={query}
        errorTitle={t`We couldn’t load what’s coming up`}
        skeleton={<SectionsSkeleton />}
      >
        {(days) =>
          days.length === 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              title={t`Nothing in the next 14 days`}
              message={t`Lessons, closures, make-up classes and meetings appear here.`}
            />
          ) : (
            <>
              <TimezoneNote />
              {days.map((day) => (
                <AgendaDaySection key={day.date} day={day} />
              ))}
            </>
          )
        }
      </QueryBody>
    </Screen>
  );
}
