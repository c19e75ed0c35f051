import { plural, t } from "@lingui/core/macro";
import { useState } from "react";

import { SettingsButton } from "@/components/layout/HeaderButtons";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { DetailSkeleton, ListSkeleton } from "@/components/states/Skeleton";
import { ListCard } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/hooks/academyTime";
import { useAcademy, useIsAdmin } from "@/hooks/account";
import type { ScreenQuery } from "@/hooks/screenQuery";
import type { TabScreenProps } from "@/navigation/types";
import { useAdminOverviewQuery } from "@/queries/academy";
import { useAcademyMonthQuery } from "@/queries/academyMonth";
import { getMonth } from "@/utils/months";
import { joinDetails } from "@/utils/text";
import { formatTimezone } from "@/utils/timezones";

import { AttendanceExportRow } from "./AttendanceExportRow";
import { CutoffStatusRow } from "./CutoffStatusRow";
import { DeletionRequestsRow } from "./DeletionRequestsRow";
import { KiosksRow } from "./KiosksRow";
import { MeetingsRow } from "./MeetingsRow";
import { MonthSection } from "./month/MonthSection";
import { SetupChecklist } from "./SetupChecklist";

export function AdminScreen({ navigation }: TabScreenProps<"Admin">) {
  const academy = useAcademy();
  const isAdmin = useIsAdmin();
  const query = useAdminOverviewQuery();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month = selectedMonth ?? getMonth(today);
  const hasMonth = query.data?.setup?.has_students ?? false;
  const monthQuery = useAcademyMonthQuery(month, { isEnabled: hasMonth });
  return (
    <Screen
      overline={academy.name}
      title={t({ message: "Admin", context: "tab" })}
      leading={null}
      trailing={<SettingsButton />}
    >
      <QueryBody
        query={hasMonth ? combineQueries(query, monthQuery) : query}
        errorTitle={t`We couldn’t load your academy`}
        skeleton={isAdmin ? <DetailSkeleton summaryHeight={232} /> : <ListSkeleton rowCount={3} />}
      >
        {(overview) => (
          <>
            {overview.setup && (
              <SetupChecklist progress={overview.setup} hasCourses={overview.course_count > 0} />
            )}
            {hasMonth && (
              <MonthSection month={month} query={monthQuery} onChangeMonth={setSelectedMonth} />
            )}
            <ListCard>
              <ListRow
                leading={<IconTile icon="book-multiple-outline" />}
                title={t`Courses and units`}
                description={plural(
                  { courseCount: overview.course_count },
                  { one: "# course", other: "# courses" },
                )}
                onPress={() => navigation.navigate("Courses")}
              />
              {isAdmin && (
                <ListRow
                  leading={<IconTile icon="timetable" />}
                  title={t`Classes`}
                  description={plural(
                    { classCount: overview.class_count },
                    { one: "# class", other: "# classes" },
                  )}
                  onPress={() => navigation.navigate("Classes")}
                />
              )}
              {isAdmin && (
                <ListRow
                  leading={<IconTile icon="account-tie-outline" />}
                  title={t`Teachers and admins`}
                  description={plural(
                    { staffCount: overview.staff_count },
                    { one: "# person", other: "# people" },
                  )}
                  onPress={() => navigation.navigate("Staff")}
                />
              )}
              <ListRow
                leading={<IconTile icon="calendar-refresh-outline" />}
                title={t`Lessons to make up`}
                description={t`Book or waive excused lessons`}
                onPress={() => navigation.navigate("Makeups")}
              />
              <MeetingsRow
                openSlotCount={overview.open_slot_count}
                requestCount={overview.meeting_request_count}
              />
              {overview.deletion_requests && (
                <DeletionRequestsRow
                  summary={overview.deletion_requests}
                  updatedAt={query.updatedAt}
                />
              )}
            </ListCard>
            {isAdmin && (
              <ListCard>
                {overview.cutoff && (
                  <CutoffStatusRow status={overview.cutoff} updatedAt={query.updatedAt} />
                )}
                <KiosksRow />
                <AttendanceExportRow initialMonth={month} />
                <ListRow
                  leading={<IconTile icon="domain" />}
                  title={t`Academy settings`}
                  description={joinDetails(
                    formatTimezone(academy.timezone),
                    t`${{ minutes: academy.late_grace_min }} min grace`,
                  )}
                  onPress={() => navigation.navigate("AcademySettings")}
                />
              </ListCard>
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

/** Returns `query` with a pull to refresh and a banner that also cover `sectionQuery`. */
function combineQueries<Data>(
  query: ScreenQuery<Data>,
  sectionQuery: ScreenQuery<unknown>,
): ScreenQuery<Data> {
  function refreshQuery() {
    query.refreshQuery();
    sectionQuery.refreshQuery();
  }

  if (sectionQuery.data === undefined) {
    return { ...query, refreshQuery };
  }
  const updatedAt = Math.min(query.updatedAt, sectionQuery.updatedAt);
  return { ...query, refreshQuery, updatedAt, error: query.error ?? sectionQuery.error };
}
