import type { IconName } from "@/components/ui/Icon";
import type { ListMonthStudentsGroup, MonthTotals } from "@/services/generated/api.schemas";
import { formatCount, formatNumber, formatPercent } from "@/utils/text";

interface StudentGroup {
  title: string;
  icon: IconName;
  formatSummary: (totals: MonthTotals) => string;
  explanation: string;
  emptyTitle: string;
}

export const STUDENT_GROUPS: Record<ListMonthStudentsGroup, StudentGroup> = {
  students: {
    title: "Students",
    icon: "account-group-outline",
    formatSummary: (totals) => formatCount(totals.student_count, "student"),
    explanation:
      "A student counts from joining until being archived. A past month shows its last day.",
    emptyTitle: "No students in this month",
  },
  joined: {
    title: "Joined",
    icon: "account-plus-outline",
    formatSummary: (totals) =>
      formatCount(totals.joined_count, "student joined", "students joined"),
    explanation: "A student joins when you add them, or restore them from the archive.",
    emptyTitle: "Nobody joined in this month",
  },
  left: {
    title: "Left",
    icon: "account-minus-outline",
    formatSummary: (totals) => formatCount(totals.left_count, "student left", "students left"),
    explanation: "A student leaves when you archive them.",
    emptyTitle: "Nobody left in this month",
  },
  attendance: {
    title: "Attendance rate",
    icon: "calendar-check-outline",
    formatSummary: ({ attendance: { attended_count, expected_count, rate } }) =>
      `${formatNumber(attended_count)} of ${formatNumber(expected_count)} attended (${formatPercent(rate)})`,
    explanation: "Each student’s lesson counts once. Excused and closed days don’t count.",
    emptyTitle: "No attendance recorded this month",
  },
  families: {
    title: "Families connected",
    icon: "account-child-outline",
    formatSummary: ({ connected_count, student_count, connected_percent }) =>
      `${formatNumber(connected_count)} of ${formatNumber(student_count)} connected (${formatPercent(connected_percent)})`,
    explanation: "A student’s family is connected once a guardian has consented in the app.",
    emptyTitle: "No students in this month",
  },
};
