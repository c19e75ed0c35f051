from unittest.mock import patch

from celery import Task

from codetrail.accounts.tests.sign_in_requests import request_change_code
from codetrail.passkeys.tests.fake_authenticator import FakeAuthenticator
from codetrail.passkeys.tests.passkey_requests import build_assertion, build_registration
from tests.upgrade.observations import post_json


def create_academies(scenario):
    for user, name, admin_name in [
        ("admin", "Maple Coding", "Helen Cho"),
        ("other_admin", "Birch Coding", "Omar Lee"),
    ]:
        scenario.sign_in(user)
        scenario.send_request(
            user, "POST /academies", name=name, timezone="Asia/Seoul", admin_name=admin_name
        )
        scenario.add_case(f"account_of_{user}", user, "/me")
    scenario.send_request(
        "admin",
        "PUT /academy",
        base_version=scenario.send_request("admin", "GET /me")["academy"]["version"],
        name="Maple Coding",
        timezone="Asia/Seoul",
        late_grace_min=5,
        phone_number="02-555-0100",
    )


def create_staff(scenario):
    for user, name in [
        ("teacher", "Daniel Oh"),
        ("inactive_teacher", "Ivy Han"),
        ("deleted_teacher", "Tom Yu"),
    ]:
        _invite_teacher(scenario, user, name)
        scenario.sign_in(user)
        [invitation] = scenario.send_request(user, "GET /me/staff-invitations")
        scenario.send_request(user, f"POST /me/staff-invitations/{invitation['id']}/accept")
    _invite_teacher(scenario, "expired_teacher", "Eve Ko")
    scenario.add_case("account_of_teacher", "teacher", "/me")


def change_staff(scenario):
    scenario.send_request("admin", "PATCH /staff/{inactive_teacher}", is_active=False)
    scenario.send_request("deleted_teacher", "POST /me/deletion", confirmation="DELETE")
    _invite_teacher(scenario, "invited_teacher", "Nora Bae")
    scenario.sign_in("invited_teacher")
    scenario.add_case("staff", "admin", "/staff")
    scenario.add_case("staff_invitation", "invited_teacher", "/me/staff-invitations")


def create_credentials(scenario):
    authenticator = FakeAuthenticator()
    registration = build_registration(scenario.create_client("mother"), authenticator)
    scenario.send_request("mother", "POST /me/passkeys/offer")
    scenario.send_request("mother", "POST /me/passkeys", **registration)
    scenario.add_case("passkeys", "mother", "/me/passkeys")
    assertion = build_assertion(authenticator)
    scenario.add_case("passkey_sign_in", None, "/auth/passkey/verify", post_json, body=assertion)
    code = scenario.request_code("mother")
    scenario.add_case("email_code_sign_in", None, "/auth/code/verify", post_json, body=code)
    _change_email(scenario)


def delete_academy(scenario):
    """Leave a deleted academy whose rows the worker has not erased yet."""
    user, name = "deleted_admin", "Cedar Coding"
    scenario.sign_in(user)
    scenario.send_request(
        user, "POST /academies", name=name, timezone="Asia/Seoul", admin_name="Dana Ryu"
    )
    with patch.object(Task, "apply_async"):
        scenario.send_request(user, "POST /academy/deletion", confirmation=name)
    scenario.add_case("session_of_deleted_academy", user, "/me/passkeys/offer", post_json, body={})


def _change_email(scenario):
    user, email = "moved_user", "moved@example.com"
    scenario.sign_in(user)
    code = request_change_code(scenario.create_client(user), email)
    scenario.send_request(user, "PUT /me/email", email=email, code=code)
    scenario.add_case("account_with_changed_email", user, "/me")


def _invite_teacher(scenario, user, name):
    scenario.send_request(
        "admin",
        "POST /staff-invitations",
        email=f"{user}@example.com",
        display_name=name,
        role="teacher",
    )
