from django.urls import path

from codetrail.rosters.views import (
    imports,
    invitations,
    staff,
)

urlpatterns = [
    path("roster/template", imports.RosterTemplateView.as_view()),
    path("roster/preview", imports.RosterPreviewView.as_view()),
    path("roster/import", imports.RosterImportView.as_view()),
    path("guardian-invitations", invitations.InvitationListView.as_view()),
    path("guardian-invitations/<uuid:invitation_id>", invitations.InvitationView.as_view()),
    path(
        "guardian-invitations/<uuid:invitation_id>/send", invitations.InvitationSendView.as_view()
    ),
    path(
        "students/<uuid:student_id>/guardian-invitations",
        invitations.StudentInvitationListView.as_view(),
    ),
    path("staff", staff.StaffListView.as_view()),
    path("staff-invitations", staff.InvitationListView.as_view()),
    path("staff-invitations/<uuid:invitation_id>", staff.InvitationView.as_view()),
    path("staff-invitations/<uuid:invitation_id>/resend", staff.InvitationResendView.as_view()),
    path("me/staff-invitations", staff.ReceivedInvitationListView.as_view()),
    path(
        "me/staff-invitations/<uuid:invitation_id>/accept",
        staff.InvitationAcceptView.as_view(),
    ),
    path(
        "me/staff-invitations/<uuid:invitation_id>/decline",
        staff.InvitationDeclineView.as_view(),
    ),
]
