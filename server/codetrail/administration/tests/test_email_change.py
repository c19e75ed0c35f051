import pytest
from django.core import mail

from codetrail.accounts.tests.factories import UserFactory
from codetrail.accounts.tests.sign_in_requests import post_code, request_change_code, request_code
from codetrail.rosters.tests.factories import GuardianInvitationFactory
from codetrail.students.tests.factories import InviteCodeFactory
from tests.clients import create_token_client

NEW_EMAIL = "grace.new@example.com"


def put_email(client, code):
    return client.put("/me/email", {"email": NEW_EMAIL, "code": code})


def change_email(client):
    return put_email(client, request_change_code(client, NEW_EMAIL))


def sign_in_and_get_role(client, email):
    token = post_code(client, request_code(client, email), email).json()["token"]
    return create_token_client(token).get("/me").json()["role"]


def test_code_email_states_its_purpose(parent_client):
    request_change_code(parent_client, NEW_EMAIL)

    assert mail.outbox[0].subject == "Your Codetrail address change code"


def test_new_address_signs_in_to_the_account(parent_client, anonymous_client):
    change_email(parent_client)

    assert sign_in_and_get_role(anonymous_client, NEW_EMAIL) == "parent"


def test_old_address_signs_in_as_a_new_account(parent_client, anonymous_client, parent):
    change_email(parent_client)

    assert sign_in_and_get_role(anonymous_client, parent.email) is None


def test_old_address_is_notified_once_after_a_retry(parent_client, parent):
    code = request_change_code(parent_client, NEW_EMAIL)
    put_email(parent_client, code)

    response = put_email(parent_client, code)

    subjects = [message.subject for message in mail.outbox if message.to == [parent.email]]
    assert (response.status_code, subjects) == (204, ["Your Codetrail e-mail address was changed"])


def test_wrong_code_is_a_field_error(parent_client):
    response = put_email(parent_client, "123456")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["code"])


def test_five_wrong_codes_lock_the_code(parent_client):
    code = request_change_code(parent_client, NEW_EMAIL)
    for _ in range(5):
        put_email(parent_client, "wrong")

    assert put_email(parent_client, code).status_code == 429


def test_sign_in_code_does_not_change_the_address(parent_client):
    assert put_email(parent_client, request_code(parent_client, NEW_EMAIL)).status_code == 422


def test_change_code_does_not_sign_in(anonymous_client):
    code = request_change_code(anonymous_client, NEW_EMAIL)

    assert post_code(anonymous_client, code, NEW_EMAIL).status_code == 401


def test_address_of_an_academy_member_is_refused(parent_client):
    UserFactory(email=NEW_EMAIL)

    assert change_email(parent_client).json()["code"] == "email_in_use"


def test_account_without_an_academy_releases_its_address(parent_client):
    UserFactory(email=NEW_EMAIL, academy=None, role=None)

    change_email(parent_client)

    assert parent_client.get("/me").json()["email"] == NEW_EMAIL


@pytest.mark.parametrize("has_code", [True, False])
def test_old_address_is_not_invited_again(admin_client, parent_client, parent, student, has_code):
    invite_code = InviteCodeFactory(student=student) if has_code else None
    GuardianInvitationFactory(student=student, email=parent.email, invite_code=invite_code)

    change_email(parent_client)

    invitations = admin_client.get("/guardian-invitations").json()["results"]
    assert {invitation["status"] for invitation in invitations} <= {"consented"}
