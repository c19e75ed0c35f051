from codetrail.passkeys.tests.fake_authenticator import FakeAuthenticator
from codetrail.passkeys.tests.passkey_requests import (
    build_assertion,
    build_registration,
    register_authenticator,
)
from tests.clients import create_client
from tests.permissions.route_case import (
    ALL_CALLERS,
    SIGNED_IN_CALLERS,
    Caller,
    RouteCase,
    RouteInput,
)


def build_assertion_input(tenant):
    return RouteInput(data=build_assertion(register_authenticator(tenant.parent)))


def build_registration_input(tenant):
    return RouteInput(data=build_registration(create_client(tenant.parent), FakeAuthenticator()))


def build_passkey_input(tenant):
    register_authenticator(tenant.parent)
    return RouteInput({"passkey_id": tenant.parent.passkeys.get().id})


ROUTE_CASES = [
    RouteCase("POST /auth/passkey/options", ALL_CALLERS),
    RouteCase("POST /auth/passkey/verify", ALL_CALLERS, build_assertion_input),
    RouteCase("GET /me/passkeys", SIGNED_IN_CALLERS),
    RouteCase("POST /me/passkeys/offer", SIGNED_IN_CALLERS),
    RouteCase("POST /me/passkeys/options", SIGNED_IN_CALLERS),
    # The challenge and the passkey belong to the linked parent.
    RouteCase("POST /me/passkeys", {Caller.LINKED_PARENT}, build_registration_input),
    RouteCase("DELETE /me/passkeys/{passkey_id}", {Caller.LINKED_PARENT}, build_passkey_input),
]
