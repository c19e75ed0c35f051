from codetrail.rosters.tests.factories import GuardianInvitationFactory
from tests.permissions.route_case import (
    ALL_ADMINS,
    Caller,
    RouteCase,
    RouteInput,
)


def build_roster_input(tenant):
    return RouteInput(data={"text": "Name,Birth date\nAva Chen,2016-03-14"}, format="multipart")


def build_invitation_input(tenant):
    invitation = GuardianInvitationFactory(student=tenant.student)
    return RouteInput(path_parameters={"invitation_id": invitation.id})


ROUTE_CASES = [
    RouteCase("POST /roster/preview", ALL_ADMINS, build_roster_input),
    RouteCase("POST /roster/import", ALL_ADMINS, build_roster_input),
    RouteCase("GET /guardian-invitations", ALL_ADMINS, build_invitation_input),
    RouteCase(
        "POST /guardian-invitations",
        ALL_ADMINS,
        lambda tenant: RouteInput(data={"group": "not_invited"}),
    ),
    RouteCase(
        "DELETE /guardian-invitations/{invitation_id}", {Caller.ADMIN}, build_invitation_input
    ),
    RouteCase(
        "POST /students/{student_id}/guardian-invitations",
        {Caller.ADMIN},
        lambda tenant: RouteInput(data={"email": "grace@example.com"}),
    ),
]
