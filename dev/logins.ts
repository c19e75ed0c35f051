export const TEST_LOGINS = {
  parent: { name: "Grace Park", role: "Parent of two", email: "parent@example.com" },
  otherParent: { name: "Wei Chen", role: "Another parent", email: "other-parent@example.com" },
  teacher: { name: "Daniel Oh", role: "Teacher", email: "teacher@example.com" },
  admin: { name: "Helen Cho", role: "Admin", email: "admin@example.com" },
};
