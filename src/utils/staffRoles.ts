export const STAFF_ROLES = {
  teacher: {
    label: "Teacher",
    description:
      "Teachers check students in, grade, post notices to their own classes and offer meetings.",
  },
  admin: {
    label: "Admin",
    description:
      "Admins can do everything, including managing students, staff and deletion requests.",
  },
};
