import re
from datetime import timedelta

import pytest
from django.core import mail

from codetrail.accounts.models import Academy, EmailChange, User
from codetrail.accounts.tasks import delete_expired_credentials
from codetrail.accounts.tests.factories import UserFactory
from codetrail.accounts.tests.sign_in_requests import request_change_code
from codetrail.passkeys.tests.fake_authenticator import FakeAuthenticator
from codetrail.passkeys.tests.passkey_requests import build_registration

OTHER_EMAIL = "intruder@example.com"


def change_email(client, email):
    """Return the links in the notice to the previous address."""
    client.put("/me/email", {"email": email, "code": request_change_code(client, email)})
    return re.findall(r"http\S+", mail.outbox[-1].body)


def get_stored_email(user):
    return User.objects.get(id=user.id).email


@pytest.fixture
def link(parent_client):
    [link] = change_email(parent_client, OTHER_EMAIL)
    return link


def test_opening_the_link_changes_nothing(anonymous_client, parent, link):
    page = anonymous_client.get(link).text

    assert f"Your account will use {parent.email} again." in page
    assert get_stored_email(parent) == OTHER_EMAIL


def test_confirmation_restores_the_address(anonymous_client, parent, link):
    page = anonymous_client.post(link).text

    assert f"Your account uses {parent.email} again." in page
    assert get_stored_email(parent) == parent.email


def test_restore_ends_every_session(anonymous_client, parent_client, link):
    anonymous_client.post(link)

    assert parent_client.get("/me").status_code == 401


def test_restore_deletes_every_passkey(anonymous_client, parent_client, parent, link):
    parent_client.post("/me/passkeys", build_registration(parent_client, FakeAuthenticator()))
    assert parent.passkeys.exists()

    anonymous_client.post(link)

    assert not parent.passkeys.exists()


def test_link_works_once(anonymous_client, link):
    anonymous_client.post(link)

    assert anonymous_client.post(link).status_code == 404


def test_link_expires_after_seven_days(anonymous_client, link, time_machine):
    time_machine.shift(timedelta(days=7))

    assert anonymous_client.post(link).status_code == 404


def test_previous_address_is_deleted_after_the_link_expires(link, time_machine):
    time_machine.shift(timedelta(days=7))

    delete_expired_credentials()

    assert not EmailChange.objects.exists()


def test_restore_ends_the_link_of_a_later_change(anonymous_client, parent_client, link):
    [later_link] = change_email(parent_client, "second@example.com")

    anonymous_client.post(link)

    assert anonymous_client.post(later_link).status_code == 404


def test_link_works_after_a_later_change_is_undone(
    anonymous_client, parent_client, parent, link, time_machine
):
    time_machine.shift(timedelta(minutes=1))
    [later_link] = change_email(parent_client, "second@example.com")
    anonymous_client.post(later_link)

    anonymous_client.post(link)

    assert get_stored_email(parent) == parent.email


def test_change_back_in_the_app_gives_the_other_address_no_link(parent_client, parent, link):
    assert change_email(parent_client, parent.email) == []
    assert mail.outbox[-1].to == [OTHER_EMAIL]


def test_account_without_an_academy_releases_the_address(anonymous_client, parent, link):
    UserFactory(email=parent.email, academy=None, role=None)

    anonymous_client.post(link)

    assert get_stored_email(parent) == parent.email


def test_address_of_an_academy_member_is_not_restored(anonymous_client, parent, link):
    UserFactory(email=parent.email)

    assert anonymous_client.post(link).status_code == 409


def test_account_of_a_deleted_academy_is_not_restored(anonymous_client, link):
    Academy.objects.update(is_deleted=True)

    assert anonymous_client.post(link).status_code == 404
