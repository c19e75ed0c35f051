import { t } from "@lingui/core/macro";
import { z } from "zod";

import { FormLayout } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { QueryBody } from "@/components/layout/QueryBody";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/states/EmptyState";
import { TimezoneNote } from "@/components/states/TimezoneNote";
import { Card, ListCard } from "@/components/ui/Card";
import { useAccount } from "@/hooks/account";
import { useApiForm } from "@/hooks/forms";
import { useScreenExit } from "@/hooks/screenExit";
import type { StackScreenProps } from "@/navigation/types";
import { createAbsenceReports, useAbsenceOverviewQuery } from "@/queries/absenceReports";
import type { AttendanceDay } from "@/services/generated/api.schemas";
import { showSnackbar } from "@/state/snackbarStore";
import { createTextSchema, MAX_NOTE_LENGTH } from "@/utils/schemas";

import { LessonsField } from "./LessonsField";
import { ReportedAbsenceRow } from "./ReportedAbsenceRow";

function createReportSchema(days: AttendanceDay[]) {
  const reportableIds = new Set(days.map((day) => day.lesson_id));
  return z.object({
    // A selected lesson leaves the list if it ends or is cancelled while the form is open.
    lesson_ids: z
      .array(z.string())
      .overwrite((lessonIds) => lessonIds.filter((id) => reportableIds.has(id)))
      .min(1, t({ message: "Choose at least one class.", context: "lessons on single days" })),
    reason: createTextSchema(MAX_NOTE_LENGTH).min(1, t`Enter a reason.`),
  });
}

export function AbsenceReportScreen({ route }: StackScreenProps<"AbsenceReport">) {
  const { closeScreen } = useScreenExit();
  const { studentId, lessonId } = route.params;
  const child = useAccount().children.find(({ id }) => id === studentId);
  const query = useAbsenceOverviewQuery(studentId);
  const days = query.lastData?.reportable_days ?? [];
  const form = useApiForm({
    schema: createReportSchema(days),
    defaultValues: { lesson_ids: lessonId ? [lessonId] : [], reason: "" },
    async onSubmit(values) {
      await createAbsenceReports(studentId, values);
      showSnackbar(t`Absence reported to the academy`);
      closeScreen();
    },
  });

  const fields = (
    <Card>
      <LessonsField
        control={form.control}
        name="lesson_ids"
        label={t({ message: "Classes", context: "lessons on single days" })}
        days={days}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t`Reason`}
        hint={t`Only the academy’s staff can read it.`}
        multiline
      />
    </Card>
  );
  const body = (
    <QueryBody query={query} errorTitle={t`We couldn’t load the upcoming classes`}>
      {({ reports }) => (
        <>
          {reports.length > 0 && (
            <ListCard>
              {reports.map((report) => (
                <ReportedAbsenceRow key={report.id} report={report} />
              ))}
            </ListCard>
          )}
          {days.length > 0 ? fields : <NoLessonsState />}
          <TimezoneNote />
        </>
      )}
    </QueryBody>
  );
  const titles = { overline: child?.name, title: t`Report an absence` };
  if (days.length === 0) {
    return <Screen {...titles}>{body}</Screen>;
  }
  return (
    <FormLayout {...titles} form={form} hasOfflineBanner submitLabel={t`Send report`}>
      {body}
    </FormLayout>
  );
}

function NoLessonsState() {
  return (
    <EmptyState
      icon="calendar-check-outline"
      title={t`No classes to report`}
      message={t`Upcoming classes appear here once the academy schedules them.`}
    />
  );
}
