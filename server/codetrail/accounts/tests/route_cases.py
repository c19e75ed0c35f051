from codetrail.accounts.services.staff_invitations import invite_staff_member
from codetrail.accounts.tests.sign_in_requests import EMAIL, request_code
from tests.clients import RowSecurityClient
from tests.permissions.route_case import (
    ALL_ADMINS,
    ALL_CALLERS,
    SIGNED_IN_CALLERS,
    Caller,
    RouteCase,
    RouteInput,
)

INVITATION = {"email": "priya@example.com", "display_name": "Priya Nair", "role": "teacher"}


def build_verification_input(tenant):
    return RouteInput(data={"email": EMAIL, "code": request_code(RowSecurityClient())})


def build_academy_input(tenant):
    return RouteInput(data={"name": "Oak Academy", "timezone": "UTC", "admin_name": "Helen Cho"})


def build_invitation_input(tenant):
    fields = {**INVITATION, "email": tenant.new_user.email}
    invitation = invite_staff_member(inviter=tenant.admin, **fields)
    return RouteInput({"invitation_id": invitation.id})


ROUTE_CASES = [
    RouteCase(
        "POST /auth/code/request", ALL_CALLERS, lambda tenant: RouteInput(data={"email": EMAIL})
    ),
    RouteCase("POST /auth/code/verify", ALL_CALLERS, build_verification_input),
    RouteCase("DELETE /auth/session", SIGNED_IN_CALLERS),
    RouteCase("POST /academies", {Caller.NEW_USER}, build_academy_input),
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
    RouteCase(
        "PUT /me/display-name",
        SIGNED_IN_CALLERS,
        lambda tenant: RouteInput(data={"display_name": "Grace Park"}),
    ),
]
