from django.urls import path

from codetrail.accounts.views import academies, profile, sign_in, staff, staff_invitations

urlpatterns = [
    path("auth/code/request", sign_in.EmailCodeRequestView.as_view()),
    path("auth/code/verify", sign_in.EmailCodeVerificationView.as_view()),
    path("auth/session", sign_in.SessionView.as_view()),
    path("academies", academies.AcademyListView.as_view()),
    path("staff", staff.StaffListView.as_view()),
    path("staff-invitations", staff_invitations.InvitationListView.as_view()),
    path("staff-invitations/<uuid:invitation_id>", staff_invitations.InvitationView.as_view()),
    path("me/staff-invitations", staff_invitations.ReceivedInvitationListView.as_view()),
    path(
        "me/staff-invitations/<uuid:invitation_id>/accept",
        staff_invitations.InvitationAcceptView.as_view(),
    ),
    path(
        "me/staff-invitations/<uuid:invitation_id>/decline",
        staff_invitations.InvitationDeclineView.as_view(),
    ),
    path("me/display-name", profile.DisplayNameView.as_view()),
]
