import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";

import type { IconName } from "@/components/ui/Icon";
import type { NotificationPreferenceType } from "@/services/generated/api.schemas";

export interface Toggle {
  type: NotificationPreferenceType;
  icon: IconName;
  label: MessageDescriptor;
}

export interface PreferenceSection {
  title: MessageDescriptor;
  hint?: MessageDescriptor;
  toggles: Toggle[];
}

export const PREFERENCE_SECTIONS: PreferenceSection[] = [
  {
    title: msg`Attendance`,
    hint: msg`If a late or absent alert can’t reach your phone, we send it to you by e-mail instead.`,
    toggles: [
      { type: "arrival", icon: "map-marker-check-outline", label: msg`Arrival` },
      { type: "departure", icon: "exit-run", label: msg`Departure` },
      { type: "late", icon: "clock-alert-outline", label: msg`Late` },
      { type: "absent", icon: "account-alert-outline", label: msg`Absent` },
    ],
  },
  {
    title: msg`Messages`,
    toggles: [
      { type: "message", icon: "forum-outline", label: msg`Conversations` },
      { type: "feedback", icon: "message-text-outline", label: msg`Teacher feedback` },
      { type: "project", icon: "rocket-launch-outline", label: msg`New projects` },
      { type: "absence_report", icon: "calendar-remove-outline", label: msg`Absence reports` },
      { type: "meeting", icon: "calendar-account-outline", label: msg`Meetings` },
      { type: "monthly_report", icon: "file-chart-outline", label: msg`Monthly report` },
      { type: "course_completion", icon: "certificate-outline", label: msg`Course completed` },
    ],
  },
  {
    title: msg`Notices`,
    toggles: [
      { type: "timetable", icon: "calendar-sync-outline", label: msg`Timetable changes` },
      { type: "closure", icon: "door-closed-lock", label: msg`Closures` },
      { type: "makeup", icon: "calendar-refresh-outline", label: msg`Make-up classes` },
      { type: "special", icon: "calendar-star", label: msg`Special classes` },
      { type: "general", icon: "bullhorn-outline", label: msg`General notices` },
      { type: "term", icon: "school-outline", label: msg`New term` },
      { type: "material", icon: "book-open-variant", label: msg`Learning materials` },
    ],
  },
];
