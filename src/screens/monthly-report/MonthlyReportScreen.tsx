import { t } from "@lingui/core/macro";

import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { DetailSkeleton } from "@/components/states/Skeleton";
import { MonthPicker } from "@/components/ui/MonthPicker";
import { useToday } from "@/hooks/academyTime";
import { useAcademy } from "@/hooks/account";
import type { StackScreenProps } from "@/navigation/types";
import { useMonthlyReportQuery } from "@/queries/progress";
import { getMonth } from "@/utils/months";

import { ReportContent } from "./ReportContent";

export function MonthlyReportScreen({ navigation, route }: StackScreenProps<"MonthlyReport">) {
  const { studentId, month } = route.params;
  const academy = useAcademy();
  const currentMonth = getMonth(useToday());
  const query = useMonthlyReportQuery(studentId, month);

  function selectMonth(nextMonth: string) {
    navigation.setParams({ month: nextMonth });
  }

  return (
    <Screen
      title={t`Monthly report`}
      overline={query.data?.student_name ?? academy.name}
      toolbar={<MonthPicker month={month} maxMonth={currentMonth} onChange={selectMonth} />}
    >
      <QueryBody
        key={month}
        query={query}
        errorTitle={t`We couldn’t load this report`}
        skeleton={<DetailSkeleton summaryHeight={480} />}
      >
        {(report) => <ReportContent report={report} onChangeMonth={selectMonth} />}
      </QueryBody>
    </Screen>
  );
}
