import { t } from "@lingui/core/macro";

type StaffRole = "teacher" | "admin";

const ROLES: StaffRole[] = ["teacher", "admin"];

export function getStaffRoleLabel(role: StaffRole): string {
  return role === "admin" ? t`Admin` : t`Teacher`;
}

export function getStaffRoleDescription(role: StaffRole): string {
  return role === "admin"
    ? t`Admins can do everything, including managing students, staff and deletion requests.`
    : t`Teachers check students in, grade, post notices to their own classes and offer meetings.`;
}

export function listStaffRoleOptions(): { value: StaffRole; label: string }[] {
  return ROLES.map((role) => ({ value: role, label: getStaffRoleLabel(role) }));
}
