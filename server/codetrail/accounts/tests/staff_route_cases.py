from codetrail.accounts.services.staff_invitations import invite_staff_member
from tests.permissions.route_case import (
    ALL_ADMINS,
    SIGNED_IN_CALLERS,
    Caller,
    RouteCase,
    RouteInput,
)

INVITATION = {"email": "priya@example.com", "display_name": "Priya Nair", "role": "teacher"}


def build_invitation_input(tenant):
    fields = {**INVITATION, "email": tenant.new_user.email}
    invitation = invite_staff_member(inviter=tenant.admin, **fields)
    return RouteInput({"invitation_id": invitation.id})


ROUTE_CASES = [
    RouteCase("GET /staff", ALL_ADMINS),
    RouteCase("POST /staff-invitations", ALL_ADMINS, lambda tenant: RouteInput(data=INVITATION)),
    RouteCase("DELETE /staff-invitations/{invitation_id}", {Caller.ADMIN}, build_invitation_input),
    RouteCase("GET /me/staff-invitations", SIGNED_IN_CALLERS),
    RouteCase(
        "POST /me/staff-invitations/{invitation_id}/accept",
        {Caller.NEW_USER},
        build_invitation_input,
    ),
    RouteCase(
        "POST /me/staff-invitations/{invitation_id}/decline",
        {Caller.NEW_USER},
        build_invitation_input,
    ),
]
