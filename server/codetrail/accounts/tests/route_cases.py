from codetrail.accounts.tests.sign_in_requests import EMAIL, request_code
from tests.clients import RowSecurityClient
from tests.permissions.route_case import (
    ALL_CALLERS,
    SIGNED_IN_CALLERS,
    Caller,
    RouteCase,
    RouteInput,
)


def build_verification_input(tenant):
    return RouteInput(data={"email": EMAIL, "code": request_code(RowSecurityClient())})


def build_academy_input(tenant):
    return RouteInput(data={"name": "Oak Academy", "timezone": "UTC", "admin_name": "Helen Cho"})


ROUTE_CASES = [
    RouteCase(
        "POST /auth/code/request", ALL_CALLERS, lambda tenant: RouteInput(data={"email": EMAIL})
    ),
    RouteCase("POST /auth/code/verify", ALL_CALLERS, build_verification_input),
    RouteCase("DELETE /auth/session", SIGNED_IN_CALLERS),
    RouteCase("POST /academies", {Caller.NEW_USER}, build_academy_input),
    RouteCase(
        "PUT /me/display-name",
        SIGNED_IN_CALLERS,
        lambda tenant: RouteInput(data={"display_name": "Grace Park"}),
    ),
    RouteCase(
        "PUT /me/language", SIGNED_IN_CALLERS, lambda tenant: RouteInput(data={"language": "ko"})
    ),
]
