import type { IconName } from "@/components/ui/Icon";
import type { NotificationPreferenceType } from "@/services/generated/api.schemas";

export interface Toggle {
  type: NotificationPreferenceType;
  icon: IconName;
  label: string;
}

export interface PreferenceSection {
  title: string;
  hint?: string;
  toggles: Toggle[];
}

export const PREFERENCE_SECTIONS: PreferenceSection[] = [
  {
    title: "Attendance",
    hint: "If a late or absent alert can’t reach your phone, we send it to you by e-mail instead.",
    toggles: [
      { type: "arrival", icon: "map-marker-check-outline", label: "Arrival" },
      { type: "departure", icon: "exit-run", label: "Departure" },
      { type: "late", icon: "clock-alert-outline", label: "Late" },
      { type: "absent", icon: "account-alert-outline", label: "Absent" },
    ],
  },
  {
    title: "Messages",
    toggles: [
      { type: "message", icon: "forum-outline", label: "Conversations" },
      { type: "feedback", icon: "message-text-outline", label: "Teacher feedback" },
      { type: "project", icon: "rocket-launch-outline", label: "New projects" },
      { type: "absence_report", icon: "calendar-remove-outline", label: "Absence reports" },
      { type: "meeting", icon: "calendar-account-outline", label: "Meetings" },
      { type: "monthly_report", icon: "file-chart-outline", label: "Monthly report" },
      { type: "course_completion", icon: "certificate-outline", label: "Course completed" },
    ],
  },
  {
    title: "Notices",
    toggles: [
      { type: "timetable", icon: "calendar-sync-outline", label: "Timetable changes" },
      { type: "closure", icon: "door-closed-lock", label: "Closures" },
      { type: "makeup", icon: "calendar-refresh-outline", label: "Make-up classes" },
      { type: "special", icon: "calendar-star", label: "Special classes" },
      { type: "general", icon: "bullhorn-outline", label: "General notices" },
      { type: "term", icon: "school-outline", label: "New term" },
      { type: "material", icon: "book-open-variant", label: "Learning materials" },
    ],
  },
];
