from django.urls import path

from codetrail.rosters.views import (
    imports,
    invitations,
)

urlpatterns = [
    path("roster/preview", imports.RosterPreviewView.as_view()),
    path("roster/import", imports.RosterImportView.as_view()),
    path("guardian-invitations", invitations.InvitationListView.as_view()),
    path("guardian-invitations/<uuid:invitation_id>", invitations.InvitationView.as_view()),
    path(
        "students/<uuid:student_id>/guardian-invitations",
        invitations.StudentInvitationListView.as_view(),
    ),
]
