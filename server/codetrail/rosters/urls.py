from django.urls import path

from codetrail.rosters.views import (
    academy_settings,
    imports,
    invitations,
    paper_consents,
    redemption,
    staff,
    students,
)

urlpatterns = [
    path("academy", academy_settings.AcademySettingsView.as_view()),
    path("staff/<uuid:user_id>", staff.StaffMemberView.as_view()),
    path("students/<uuid:student_id>/archive", students.StudentArchiveView.as_view()),
    path("students/<uuid:student_id>/paper-consent", students.PaperConsentView.as_view()),
    path("invite-codes/redeem", redemption.InviteCodeRedemptionView.as_view()),
    path("paper-consents", paper_consents.PaperConsentListView.as_view()),
    path("roster/preview", imports.RosterPreviewView.as_view()),
    path("roster/import", imports.RosterImportView.as_view()),
    path("guardian-invitations", invitations.InvitationListView.as_view()),
    path("guardian-invitations/<uuid:invitation_id>", invitations.InvitationView.as_view()),
    path(
        "students/<uuid:student_id>/guardian-invitations",
        invitations.StudentInvitationListView.as_view(),
    ),
]
