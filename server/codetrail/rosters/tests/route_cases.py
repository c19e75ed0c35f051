from uuid import uuid4

from codetrail.rosters.services.staff_invitations import invite_staff_member
from codetrail.rosters.tests.factories import GuardianInvitationFactory
from tests.permissions.route_case import (
    ALL_ADMINS,
    SIGNED_IN_CALLERS,
    Caller,
    RouteCase,
    RouteInput,
)

STAFF_INVITATION = {"email": "priya@example.com", "display_name": "Priya Nair", "role": "teacher"}


def build_roster_input(tenant):
    return RouteInput(
        data={"id": uuid4(), "text": "Name,Birth date\nAva Chen,2016-03-14"}, format="multipart"
    )


def build_invitation_input(tenant):
    invitation = GuardianInvitationFactory(student=tenant.student)
    return RouteInput(path_parameters={"invitation_id": invitation.id})


def build_staff_invitation_input(tenant):
    fields = {**STAFF_INVITATION, "email": tenant.new_user.email}
    invitation = invite_staff_member(academy=tenant.academy, **fields)
    return RouteInput({"invitation_id": invitation.id})


def build_group_input(tenant):
    invitation = GuardianInvitationFactory(student=tenant.student)
    return RouteInput(data={"group": "not_invited", "invitation_ids": [invitation.id]})


ROUTE_CASES = [
    RouteCase("GET /roster/template", ALL_ADMINS),
    RouteCase("GET /staff", ALL_ADMINS),
    RouteCase(
        "POST /staff-invitations", ALL_ADMINS, lambda tenant: RouteInput(data=STAFF_INVITATION)
    ),
    RouteCase(
        "DELETE /staff-invitations/{invitation_id}", {Caller.ADMIN}, build_staff_invitation_input
    ),
    RouteCase(
        "POST /staff-invitations/{invitation_id}/resend",
        {Caller.ADMIN},
        build_staff_invitation_input,
    ),
    RouteCase("GET /me/staff-invitations", SIGNED_IN_CALLERS),
    RouteCase(
        "POST /me/staff-invitations/{invitation_id}/accept",
        {Caller.NEW_USER},
        build_staff_invitation_input,
    ),
    RouteCase(
        "POST /me/staff-invitations/{invitation_id}/decline",
        {Caller.NEW_USER},
        build_staff_invitation_input,
    ),
    RouteCase("POST /roster/preview", ALL_ADMINS, build_roster_input),
    RouteCase("POST /roster/import", ALL_ADMINS, build_roster_input),
    RouteCase("GET /guardian-invitations", ALL_ADMINS, build_invitation_input),
    RouteCase(
        "POST /guardian-invitations",
        ALL_ADMINS,
        build_group_input,
        unvalidated_id_fields={"invitation_ids.0"},
    ),
    RouteCase(
        "DELETE /guardian-invitations/{invitation_id}", {Caller.ADMIN}, build_invitation_input
    ),
    RouteCase(
        "POST /guardian-invitations/{invitation_id}/send", {Caller.ADMIN}, build_invitation_input
    ),
    RouteCase(
        "POST /students/{student_id}/guardian-invitations",
        {Caller.ADMIN},
        lambda tenant: RouteInput(data={"email": "grace@example.com"}),
    ),
]
