import { plural, t } from "@lingui/core/macro";

import type { IconName } from "@/components/ui/Icon";
import type { ListMonthStudentsGroup, MonthTotals } from "@/services/generated/api.schemas";
import { formatNumber, formatPercent } from "@/utils/text";

interface StudentGroup {
  title: string;
  icon: IconName;
  formatSummary: (totals: MonthTotals) => string;
  explanation: string;
  emptyTitle: string;
}

export function describeStudentGroup(group: ListMonthStudentsGroup): StudentGroup {
  const groups: Record<ListMonthStudentsGroup, StudentGroup> = {
    students: {
      title: t`Students`,
      icon: "account-group-outline",
      formatSummary: (totals) =>
        plural({ studentCount: totals.student_count }, { one: "# student", other: "# students" }),
      explanation: t`A student counts from joining until being archived. A past month shows its last day.`,
      emptyTitle: t`No students this month`,
    },
    joined: {
      title: t({ message: "Joined", context: "students who are new to the academy" }),
      icon: "account-plus-outline",
      formatSummary: (totals) =>
        plural(
          { studentCount: totals.joined_count },
          { one: "# student joined", other: "# students joined" },
        ),
      explanation: t`A student joins when you add them, or restore them from the archive.`,
      emptyTitle: t`Nobody joined this month`,
    },
    left: {
      title: t({ message: "Left", context: "left the academy for good" }),
      icon: "account-minus-outline",
      formatSummary: (totals) =>
        plural(
          { studentCount: totals.left_count },
          { one: "# student left the academy", other: "# students left the academy" },
        ),
      explanation: t`A student leaves when you archive them.`,
      emptyTitle: t`Nobody left the academy this month`,
    },
    attendance: {
      title: t`Attendance rate`,
      icon: "calendar-check-outline",
      formatSummary: ({ attendance }) => {
        const attendedCount = formatNumber(attendance.attended_count);
        const expectedCount = formatNumber(attendance.expected_count);
        const percent = formatPercent(attendance.rate);
        return t`${attendedCount} of ${expectedCount} attended (${percent})`;
      },
      explanation: t`Each student’s lesson counts once. Excused and closed days don’t count.`,
      emptyTitle: t`No attendance recorded this month`,
    },
    families: {
      title: t`Families connected`,
      icon: "account-child-outline",
      formatSummary: (totals) => {
        const connectedCount = formatNumber(totals.connected_count);
        const studentCount = formatNumber(totals.student_count);
        const percent = formatPercent(totals.connected_percent);
        return t`${connectedCount} of ${studentCount} connected (${percent})`;
      },
      explanation: t`A student’s family is connected once a guardian has consented in the app.`,
      emptyTitle: t`No students this month`,
    },
  };
  return groups[group];
}
