from smtplib import SMTPDataError
from unittest.mock import Mock

import pytest
from django.core import mail
from django.core.mail.backends.locmem import EmailBackend

from codetrail.accounts.models import Role, StaffInvitation
from codetrail.accounts.tests.factories import UserFactory
from tests.clients import create_client
from tests.database import select_visible_ids


def post_invitation(client, email, role="teacher"):
    body = {"email": email, "display_name": "Priya Nair", "role": role}
    return client.post("/staff-invitations", body)


def post_acceptance(client, invitation_id):
    return client.post(f"/me/staff-invitations/{invitation_id}/accept")


@pytest.fixture
def invitation_id(admin_client, new_user):
    return post_invitation(admin_client, new_user.email).json()["id"]


def test_invitation_is_sent_to_the_normalized_address(admin_client):
    post_invitation(admin_client, " Priya@Example.com ")

    assert [(message.to, message.subject) for message in mail.outbox] == [
        (["priya@example.com"], "Join Maple Coding Academy on Codetrail")
    ]


def test_account_is_unchanged_until_it_accepts(new_user_client, invitation_id):
    assert new_user_client.get("/me").json()["academy"] is None


def test_invitee_sees_the_academy_and_role(new_user_client, invitation_id):
    assert new_user_client.get("/me/staff-invitations").json() == [
        {"id": invitation_id, "academy_name": "Maple Coding Academy", "role": "teacher"}
    ]


def test_another_address_sees_no_invitation(parent_client, invitation_id):
    assert parent_client.get("/me/staff-invitations").json() == []


def test_acceptance_applies_the_role_and_name(new_user_client, invitation_id):
    post_acceptance(new_user_client, invitation_id)

    account = new_user_client.get("/me").json()
    assert (account["role"], account["display_name"]) == ("teacher", "Priya Nair")


def test_declining_removes_the_invitation(admin_client, new_user_client, invitation_id):
    new_user_client.post(f"/me/staff-invitations/{invitation_id}/decline")

    assert admin_client.get("/staff").json()["invitations"] == []


def test_revoked_invitation_cannot_be_accepted(admin_client, new_user_client, invitation_id):
    admin_client.delete(f"/staff-invitations/{invitation_id}")

    assert post_acceptance(new_user_client, invitation_id).status_code == 404


def test_invitation_expires_after_14_days(new_user_client, invitation_id, time_machine):
    time_machine.move_to("2026-06-15T15:00:00+09:00")

    assert post_acceptance(new_user_client, invitation_id).status_code == 404


def test_second_invitation_replaces_the_first(admin_client, new_user, invitation_id):
    post_invitation(admin_client, new_user.email, role="admin")

    assert StaffInvitation.objects.get().role == "admin"


def test_member_of_another_academy_cannot_accept(admin_client):
    member = UserFactory(role=Role.TEACHER)
    invitation_id = post_invitation(admin_client, member.email).json()["id"]

    assert post_acceptance(create_client(member), invitation_id).json()["code"] == "already_member"


def test_address_of_own_staff_is_refused(admin_client, teacher):
    response = post_invitation(admin_client, teacher.email)

    assert response.json()["fields"] == {"email": "This address is already on your staff list."}


def test_parent_role_cannot_be_invited(admin_client):
    assert post_invitation(admin_client, "priya@example.com", role="parent").status_code == 422


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [(ConnectionError(), 503), (SMTPDataError(550, "5.1.1 Unknown"), 422)],
)
def test_failed_delivery_saves_no_invitation(admin_client, monkeypatch, error, expected_status):
    monkeypatch.setattr(EmailBackend, "send_messages", Mock(side_effect=error))

    response = post_invitation(admin_client, "priya@example.com")

    assert (response.status_code, StaffInvitation.objects.count()) == (expected_status, 0)


def test_teacher_reads_no_invitation_row(teacher, invitation_id):
    assert select_visible_ids(teacher, StaffInvitation) == set()


def test_admin_of_another_academy_reads_no_invitation_row(invitation_id):
    assert select_visible_ids(UserFactory(role=Role.ADMIN), StaffInvitation) == set()
