ADMIN_EMAIL = "admin@example.com"
TEACHER_EMAIL = "teacher@example.com"
PARENT_EMAIL = "parent@example.com"
OTHER_PARENT_EMAIL = "other-parent@example.com"
SEEDED_LOGINS = [ADMIN_EMAIL, TEACHER_EMAIL, PARENT_EMAIL, OTHER_PARENT_EMAIL]

UNUSED_INVITE_CODE = "MAPLE234"
