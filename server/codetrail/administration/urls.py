from django.urls import path

from codetrail.administration.views import (
    academy_settings,
    credentials,
    email_restore,
    staff,
    students,
    units,
)

urlpatterns = [
    path("auth/other-sessions", credentials.OtherSessionsView.as_view()),
    path("me/email", credentials.EmailView.as_view()),
    path("email-restore", email_restore.handle_email_restore, name="email-restore"),
    path("academy", academy_settings.AcademySettingsView.as_view()),
    path("staff/<uuid:user_id>", staff.StaffMemberView.as_view()),
    path("students", students.StudentListView.as_view()),
    path("students/<uuid:student_id>", students.StudentView.as_view()),
    path("students/<uuid:student_id>/deletion", students.StudentDeletionView.as_view()),
    path("students/<uuid:student_id>/archive", students.StudentArchiveView.as_view()),
    path("courses/<uuid:course_id>/units", units.UnitListView.as_view()),
    path("units/<uuid:unit_id>/archive", units.UnitArchiveView.as_view()),
]
